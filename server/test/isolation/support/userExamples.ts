import { ORGANISATION_FIELDS } from '../../support/accounts.js';
import { CAIRO } from '../../support/explore.js';
import { BIRTH_DATE, PREFERRED_DATE } from '../../support/patientView.js';

export function buildAccountExamples(ids) {
  const { destination } = ids;
  return {
    sendCode: { body: { channel: 'phone', destination } },
    verifyCode: { body: { destination, code: ids.signInCode } },
    changeDestination: { body: { destination, code: ids.signInCode } },
    requestOrganisationDeletion: { body: { name: ORGANISATION_FIELDS.name } },
    registerDevice: { body: { pushToken: 'installation-7', platform: 'ios' } },
    // A stale unreadCount ends the poll at once, whatever its waitSeconds.
    pollNotifications: { query: { unreadCount: 999 } },
    createOrganisation: { body: { ...ORGANISATION_FIELDS, ...CAIRO } },
    updateOrganisation: { body: CAIRO },
    addOrganisationPhoto: { body: { fileId: ids.unattachedFile } },
    setOrganisationCoverPhoto: { body: { fileId: ids.photo } },
    createInvitation: {
      body: { destination: 'reem@example.com', role: 'staff' },
    },
  };
}

export function buildPatientViewExamples(ids) {
  const dependantId = ids.dependant;
  const dentistUserId = ids.dentist;
  return {
    createDependant: {
      body: { name: 'Adam Saleh', birthDate: '2016-09-03', relation: 'son' },
    },
    previewPatientLink: { body: { code: ids.linkCode, birthDate: BIRTH_DATE } },
    createPatientLink: {
      body: { code: ids.linkCode, birthDate: BIRTH_DATE, dependantId },
    },
    downloadMyHealthFileAttachment: {
      params: { fileId: ids.healthFileAttachment },
    },
    listClinicFreeTimes: {
      query: {
        date: PREFERRED_DATE,
        dentistUserId,
        movedAppointmentId: ids.appointment,
      },
    },
    createMoveRequest: { body: { preferredDate: PREFERRED_DATE } },
    updateBookingRequest: { body: { dentistUserId } },
    createBookingRequest: {
      body: {
        clinicId: ids.rebookableClinic,
        dependantId,
        companionDependantIds: [dependantId],
        dentistUserId,
        reason: 'Toothache',
        preferredDate: PREFERRED_DATE,
      },
    },
  };
}

export function buildExploreExamples(ids) {
  const { slug } = ids;
  const profileCase = {
    body: {
      caption: 'Closed gap',
      beforeFileId: ids.file,
      afterFileId: ids.file,
      consentConfirmed: true,
    },
  };
  return {
    listExploreListings: { query: { ...CAIRO, query: 'Nile Smile' } },
    listExploreClusters: {
      query: { south: 22, north: 32, west: 25, east: 35 },
    },
    saveDentistProfile: {
      body: {
        slug,
        bio: '',
        skills: [],
        photoFileId: ids.file,
        published: true,
      },
    },
    createProfileCase: profileCase,
    updateProfileCase: profileCase,
    getPublicPage: { params: { slug } },
    getPublicPagePhoto: { params: { slug } },
    getPublicPageAsset: { params: { name: 'page.css' } },
  };
}
