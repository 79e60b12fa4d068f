import { beforeEach, describe, expect, it } from 'vitest';
import { addTime } from '../../../src/shared/time.js';
import { createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createLinkablePatient,
  linkOwnAccount,
} from '../../support/patientView.js';
import {
  buildShift,
  createTestDaysOff,
  setClinicHours,
} from '../../support/workingHours.js';

const WEEKLY_STARTS = [
  '2027-02-08',
  '2027-02-15',
  '2027-02-22',
  '2027-03-01',
].map(date => getCairoInstant('10:00', date));

let clinic;
let patient;
let booking;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  booking = {
    patientId: patient.id,
    dentistUserId: clinic.user.id,
    durationMin: 30,
  };
});

function postSeries(starts = WEEKLY_STARTS) {
  return clinic.post('/appointment-series', { ...booking, starts });
}

/** Returns the statuses of the patient's visits, earliest first. */
async function listVisitStatuses() {
  const { items } = await readBody(
    clinic.get(`/patients/${patient.id}/visits`),
  );
  return items.map(visit => visit.status).reverse();
}

describe('the preview', () => {
  async function previewVisits(query = {}) {
    const { items } = await readBody(
      clinic.get('/appointment-series/preview', {
        ...booking,
        start: WEEKLY_STARTS[0],
        unit: 'weeks',
        count: 2,
        ...query,
      }),
    );
    return items;
  }

  it('repeats every N weeks', async () => {
    expect(await previewVisits({ interval: 3 })).toMatchObject([
      { start: WEEKLY_STARTS[0] },
      { start: WEEKLY_STARTS[3] },
    ]);
  });

  it('keeps the local time across a clock change', async () => {
    const visits = await previewVisits({
      start: '2027-04-10T08:00:00.000Z',
      unit: 'months',
    });

    expect(visits[1].start).toBe('2027-05-10T07:00:00.000Z');
  });

  it('returns to the 31st after a shorter month', async () => {
    const visits = await previewVisits({
      start: getCairoInstant('10:00', '2027-03-31'),
      unit: 'months',
      count: 3,
    });

    expect(visits.map(visit => visit.start.slice(0, 10))).toEqual([
      '2027-03-31',
      '2027-04-30',
      '2027-05-31',
    ]);
  });

  it("marks a conflict at the dentist's other clinic, with the nearest free time", async () => {
    const otherClinic = await createTestClinic({ owner: clinic.user });
    await createTestAppointment(otherClinic, {
      start: WEEKLY_STARTS[1],
      durationMin: 60,
    });

    expect(await previewVisits()).toMatchObject([
      { hasConflict: false, nearestFreeStart: null },
      {
        hasConflict: true,
        nearestFreeStart: getCairoInstant('09:30', '2027-02-15'),
      },
    ]);
  });

  it('offers another day for a day off', async () => {
    await createTestDaysOff(clinic, {
      startDate: '2027-02-14',
      endDate: '2027-02-15',
    });

    expect((await previewVisits())[1]).toMatchObject({
      warnings: [{ code: 'closed_time' }],
      nearestFreeStart: getCairoInstant('09:00', '2027-02-16'),
    });
  });

  it("does not offer the time of the series' previous visit", async () => {
    await setClinicHours(clinic, buildShift('10:00', '10:30'));
    await createTestAppointment(clinic, { start: WEEKLY_STARTS[1] });

    expect((await previewVisits())[1]).toMatchObject({
      hasConflict: true,
      nearestFreeStart: null,
    });
  });
});

describe('booking', () => {
  it('saves every visit', async () => {
    const { items } = await readBody(postSeries());

    expect(items.map(visit => visit.start)).toEqual(WEEKLY_STARTS);
  });

  it('saves none when one has a conflict', async () => {
    await createTestAppointment(clinic, { start: WEEKLY_STARTS[2] });

    const response = await postSeries();

    expect(response.body.code).toBe('appointment_conflict');
    expect(await listVisitStatuses()).toEqual([]);
  });

  it('returns 409 for visits that overlap each other', async () => {
    const response = await postSeries([
      getCairoInstant('10:00'),
      getCairoInstant('10:15'),
    ]);

    expect(response.status).toBe(409);
  });

  it('accepts one of two simultaneous requests', async () => {
    const responses = await sendConcurrently(2, () => postSeries());

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });

  it.each([
    [36, 201],
    [37, 422],
  ])('of %i visits returns %i', async (length, expectedStatus) => {
    const starts = Array.from({ length }, (_, index) =>
      addTime(WEEKLY_STARTS[0], { weeks: index }).toISOString(),
    );

    expect((await postSeries(starts)).status).toBe(expectedStatus);
  });
});

describe('cancelling from the second visit', () => {
  let visits;

  beforeEach(async () => {
    visits = (await readBody(postSeries())).items;
  });

  function postCancellation(body = {}) {
    return clinic.post(`/appointments/${visits[1].id}/cancel-series`, body);
  }

  it('is offered with the number of later visits', async () => {
    expect(
      await readBody(clinic.get(`/appointments/${visits[1].id}`)),
    ).toMatchObject({
      laterSeriesCount: 2,
      allowedActions: expect.arrayContaining(['cancelSeries']),
    });
  });

  it('keeps the first visit, and a later one outside the series', async () => {
    await createTestAppointment(clinic, {
      ...booking,
      start: getCairoInstant('10:00', '2027-03-02'),
    });

    await readBody(postCancellation());

    expect(await listVisitStatuses()).toEqual([
      'confirmed',
      'cancelled',
      'cancelled',
      'cancelled',
      'confirmed',
    ]);
  });

  it('sends the patient one notification for the later visits', async () => {
    const user = await linkOwnAccount(clinic, patient);

    await readBody(postCancellation());

    expect(await listNotificationCodes(user)).toEqual([
      'appointment_series_cancelled',
      'appointment_cancelled',
    ]);
  });

  it('returns 409 for a stale version', async () => {
    expect((await postCancellation({ version: 0 })).body.code).toBe(
      'stale_version',
    );
  });
});
