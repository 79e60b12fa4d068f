import { readBody } from './client.js';

/** The default weekday is Monday, that of the tests' start date. */
export function buildShift(start, end, weekday = 1) {
  return { weekday, start, end };
}

export function setClinicHours(clinic, ...shifts) {
  return readBody(clinic.put('/working-hours', { shifts }));
}

export function setDentistHours(clinic, dentistUserId, ...shifts) {
  return readBody(
    clinic.put(`/members/${dentistUserId}/working-hours`, { shifts }),
  );
}

/** Closes the whole clinic on the tests' start date, unless `fields` overrides that. */
export function buildDaysOff(fields = {}) {
  return {
    dentistUserId: null,
    startDate: '2027-02-01',
    endDate: '2027-02-01',
    note: '',
    ...fields,
  };
}

export function createTestDaysOff(clinic, fields = {}) {
  return readBody(clinic.post('/days-off', buildDaysOff(fields)));
}
