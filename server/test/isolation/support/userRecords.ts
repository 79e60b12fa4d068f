import { createTestClinic, requestCode } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { deleteOrganisation } from '../../support/deletion.js';
import { uploadTestFile } from '../../support/files.js';
import {
  listNotifications,
  sendTestNotification,
} from '../../support/notifications.js';
import {
  createLinkCode,
  createTestDependant,
  createTestRequest,
  postLink,
} from '../../support/patientView.js';
import { postProfileCase, putProfile } from '../../support/publicPages.js';
import { createRecord } from './tenantRecords.js';

async function createPatientViewRecords({ clinic, user }) {
  const link = await readBody(
    postLink(user, await createLinkCode(clinic, { id: clinic.ids.patient })),
  );
  const request = await createTestRequest(user, clinic, {
    dependantId: (await createTestDependant(user)).id,
    companionDependantIds: [
      (await createTestDependant(user, { name: 'Omar Hassan' })).id,
    ],
  });
  Object.assign(clinic.ids, {
    link: link.id,
    bookingRequest: request.id,
    companion: request.companions[0].id,
  });
  Object.assign(user.ids, {
    patientLink: link.id,
    bookingRequest: request.id,
    dependant: (await createTestDependant(user, { name: 'Ali Hassan' })).id,
    dentist: clinic.ids.dentist,
    linkCode: await createLinkCode(clinic, { id: clinic.ids.newPatient }),
    rebookableClinic: clinic.id,
    appointment: clinic.ids.appointment,
    invoice: clinic.ids.invoice,
    payment: clinic.ids.payment,
    healthFileAttachment: clinic.ids.file,
  });
}

async function createPublicPageRecords({ user }) {
  const file = await uploadTestFile(user);
  const { slug } = await readBody(putProfile(user, { photoFileId: file.id }));
  const preview = await readBody(user.get('/me/dentist-profile/preview'));
  Object.assign(user.ids, {
    file: file.id,
    photo: file.id,
    slug,
    pagePreview: preview.url.split('/').at(-1),
    profileCase: (await readBody(postProfileCase(user))).id,
  });
}

export async function createUserRecords(tenant) {
  const { clinic, lab, user } = tenant;
  await createPatientViewRecords(tenant);
  await createPublicPageRecords(tenant);
  const deletedClinic = await createTestClinic({ owner: user });
  await deleteOrganisation(deletedClinic);
  await sendTestNotification(user);
  const [notification] = await listNotifications(user);
  Object.assign(user.ids, {
    organisation: clinic.id,
    deletedOrganisation: deletedClinic.id,
    organisationPhoto: clinic.ids.photo,
    notification: notification.id,
    invitation: await createRecord(lab, '/invitations', {
      destination: user.destination,
      role: 'staff',
    }),
    device: await createRecord(user, '/me/devices', {
      pushToken: user.id,
      platform: 'ios',
    }),
    destination: user.destination,
    signInCode: await requestCode(user.destination),
  });
}
