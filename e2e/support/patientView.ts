import { createUser } from './api';
import {
  createAppointment,
  createPatient,
  getCairoDate,
  getCairoInstant,
} from './clinicRecords';

export const BIRTH_DATE = '1992-01-10';

/** Returns the client of a new user whose own record at `clinic` has the id `patientId`. */
export async function createLinkedUser(clinic) {
  const patient = await createPatient(clinic, { birthDate: BIRTH_DATE });
  const { code } = await clinic.post(`/patients/${patient.id}/link-codes`);
  const user = await createUser(patient.name);
  await user.post('/me/patient-links', { code, birthDate: BIRTH_DATE });
  return { ...user, patientId: patient.id };
}

/** Returns a linked user who has a past appointment at `clinic`. */
export async function createReturningUser(clinic) {
  const user = await createLinkedUser(clinic);
  await createAppointment(clinic, {
    patientId: user.patientId,
    start: getCairoInstant(-30, '10:00'),
  });
  return user;
}

export function createDependant(user, fields = {}) {
  return user.post('/me/dependants', {
    name: 'Laila Hassan',
    birthDate: '2018-04-12',
    relation: 'daughter',
    ...fields,
  });
}

export function createRequest(user, clinic, fields = {}) {
  return user.post('/me/booking-requests', {
    clinicId: clinic.id,
    reason: 'Toothache',
    preferredDate: getCairoDate(3),
    ...fields,
  });
}

export async function signInAsPatient(app, user) {
  await app.signIn(user);
  await app.pressButton(/^Continue as a patient/);
}
