// An observer is a user with every screen of one workspace open.
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { isOrganisationOperation } from '../../support/operations.js';
import {
  createTestDependant,
  createTestRequest,
  linkGuardian,
} from '../../support/patientView.js';
import { getPermissionRule } from '../../isolation/support/permissionTable.js';
import { createRecord } from '../../isolation/support/tenantRecords.js';

/** The tenant's `user` is also a member of the clinic, whose feed would hide a missing patient audience. */
async function createGuardian({ clinic, user }) {
  const guardian = await linkGuardian(clinic, { id: clinic.ids.patient });
  const { id: patientLink, dependantId } = guardian.link;
  const request = await createTestRequest(guardian, clinic, {
    companionDependantIds: [
      (await createTestDependant(guardian, { name: 'Omar Hassan' })).id,
    ],
  });
  Object.assign(clinic.ids, {
    link: patientLink,
    bookingRequest: request.id,
    companion: request.companions[0].id,
  });
  const ids = {
    ...user.ids,
    patientLink,
    dependant: dependantId,
    bookingRequest: request.id,
    enrolment: await createRecord(guardian, '/me/enrolments', {
      courseId: user.ids.course,
    }),
  };
  return { name: 'guardian', user: guardian, ids };
}

function buildMember(name, { user, ids }, type, role = 'owner') {
  return { name, user, ids, membership: { type, role } };
}

/** Adds the users whom `tenant` lacks, and returns an observer for each relation to its records. */
export async function createObservers(tenant) {
  const { clinic, lab, store, academy, user } = tenant;
  const staff = { ...(await addTestMember(clinic, 'staff')), ids: clinic.ids };
  const otherClinic = await createTestClinic();
  await addTestMember(otherClinic, 'dentist', user);
  const otherIds = { organisation: otherClinic.id, dentist: user.id };
  return [
    buildMember('clinic', clinic, 'clinic'),
    buildMember('staff', staff, 'clinic', 'staff'),
    buildMember('otherClinic', { ...otherClinic, ids: otherIds }, 'clinic'),
    buildMember('lab', lab, 'lab'),
    buildMember('store', store, 'store'),
    buildMember('academy', academy, 'academy'),
    { name: 'user', user, ids: user.ids },
    await createGuardian(tenant),
  ];
}

export function isAllowedForMember(operation, { type, role }) {
  if (!isOrganisationOperation(operation)) {
    return false;
  }
  const { organisationTypes, clinicRoles, partnerRoles } =
    getPermissionRule(operation);
  const roles = type === 'clinic' ? clinicRoles : partnerRoles;
  return organisationTypes.includes(type) && roles.includes(role);
}
