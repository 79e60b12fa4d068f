import { createTestClinic, signInUser } from './accounts.js';
import { readBody } from './client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from './clinicRecords.js';

export const BIRTH_DATE = '1992-01-10';
/** Two days after the tests' start date. */
export const PREFERRED_DATE = '2027-02-03';

export function createLinkablePatient(clinic, fields = {}) {
  return createTestPatient(clinic, { birthDate: BIRTH_DATE, ...fields });
}

export async function createLinkCode(clinic, patient) {
  const { code } = await readBody(
    clinic.post(`/patients/${patient.id}/link-codes`),
  );
  return code;
}

export function postLink(user, code, fields = {}) {
  return user.post('/me/patient-links', {
    code,
    birthDate: BIRTH_DATE,
    ...fields,
  });
}

export function createTestDependant(user, fields = {}) {
  return readBody(
    user.post('/me/dependants', {
      name: 'Laila Hassan',
      birthDate: '2018-04-12',
      relation: 'daughter',
      ...fields,
    }),
  );
}

/** Returns the client of a new user whose own record is `patient`, with their `link`. */
export async function linkOwnAccount(clinic, patient) {
  const user = await signInUser({ displayName: patient.name });
  const link = await readBody(
    postLink(user, await createLinkCode(clinic, patient)),
  );
  return { ...user, link };
}

/** Returns the client of a new guardian of `patient`, with their `link`. */
export async function linkGuardian(clinic, patient) {
  const user = await signInUser({ displayName: 'Hoda Kamel' });
  const dependant = await createTestDependant(user);
  const link = await readBody(
    postLink(user, await createLinkCode(clinic, patient), {
      dependantId: dependant.id,
    }),
  );
  return { ...user, link };
}

/** Returns the client of a linked user who has a past appointment at `clinic`. */
export async function createReturningUser(clinic, appointmentFields = {}) {
  const patient = await createLinkablePatient(clinic);
  await createTestAppointment(clinic, {
    patientId: patient.id,
    start: getCairoInstant('10:00', '2027-01-04'),
    ...appointmentFields,
  });
  return linkOwnAccount(clinic, patient);
}

export function unlinkAccount(clinic, { id, patientId }) {
  return readBody(clinic.delete(`/patients/${patientId}/links/${id}`));
}

export function postRequest(user, clinic, fields = {}) {
  return user.post('/me/booking-requests', {
    clinicId: clinic.id,
    reason: 'Toothache',
    preferredDate: PREFERRED_DATE,
    ...fields,
  });
}

export function createTestRequest(user, clinic, fields = {}) {
  return readBody(postRequest(user, clinic, fields));
}

export async function getProposedSlot(clinic, request) {
  const { proposedSlot } = await getRequest(clinic, request);
  return proposedSlot;
}

/** Accepts with the proposed slot, unless `fields` overrides that. */
export async function postAcceptance(clinic, request, fields = {}) {
  return clinic.post(`/booking-requests/${request.id}/accept`, {
    ...(await getProposedSlot(clinic, request)),
    ...fields,
  });
}

export async function listItems(client, path, query = {}) {
  const { items } = await readBody(client.get(path, query));
  return items;
}

export function getRequest(clinic, { id }) {
  return readBody(clinic.get(`/booking-requests/${id}`));
}

/** Returns the owner's client of a published clinic that accepts new patients. */
export async function createOpenClinic() {
  const clinic = await createTestClinic({ published: true });
  await readBody(clinic.patch('', { acceptsNewPatients: true }));
  return clinic;
}
