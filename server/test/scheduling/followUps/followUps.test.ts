import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { clock, queryDatabase, START_TIME } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function bookOn(date, fields = {}) {
  return createTestAppointment(clinic, {
    start: getCairoInstant('10:00', date),
    ...fields,
  });
}

function changeAppointment({ id }, changes) {
  return readBody(clinic.patch(`/appointments/${id}`, changes));
}

function setStatus({ id }, kind, status, member = clinic) {
  return member.patch(`/follow-ups/${id}`, { kind, status });
}

async function listIds(kind, status = 'pending') {
  const { items } = await readBody(clinic.get('/follow-ups', { kind, status }));
  return items.map(item => item.id);
}

describe('confirmations', () => {
  let visit;

  beforeEach(async () => {
    visit = await bookOn('2027-02-02');
  });

  it("cover the clinic's next day only", async () => {
    await createTestAppointment(clinic, { start: getCairoInstant('23:45') });
    await createTestAppointment(clinic, {
      start: getCairoInstant('00:00', '2027-02-03'),
    });

    expect(await listIds('confirmation')).toEqual([visit.id]);
  });

  it.each([{ patientConfirmed: true }, { status: 'cancelled' }])(
    'omit a visit with %o',
    async changes => {
      await changeAppointment(visit, changes);

      expect(await listIds('confirmation')).toEqual([]);
    },
  );

  it("include an archived patient's visit", async () => {
    await queryDatabase('UPDATE patients SET archived = true WHERE id = $1', [
      visit.patientId,
    ]);

    expect(await listIds('confirmation')).toEqual([visit.id]);
  });

  it('move to the contacted list', async () => {
    await setStatus(visit, 'confirmation', 'contacted');

    expect(await listIds('confirmation')).toEqual([]);
    expect(await listIds('confirmation', 'contacted')).toEqual([visit.id]);
  });

  it('are pending again when the contact is undone', async () => {
    await setStatus(visit, 'confirmation', 'contacted');

    await setStatus(visit, 'confirmation', 'pending');

    expect(await listIds('confirmation')).toEqual([visit.id]);
  });

  it('are pending again after a move', async () => {
    await setStatus(visit, 'confirmation', 'contacted');

    await changeAppointment(visit, {
      start: getCairoInstant('12:00', '2027-02-02'),
    });

    expect(await listIds('confirmation')).toEqual([visit.id]);
  });

  it('cannot be marked by staff', async () => {
    const response = await setStatus(
      visit,
      'confirmation',
      'contacted',
      await addTestMember(clinic, 'staff'),
    );

    expect(response.status).toBe(403);
  });

  it('cannot be marked by another clinic', async () => {
    const response = await setStatus(
      visit,
      'confirmation',
      'contacted',
      await createTestClinic(),
    );

    expect(response.status).toBe(404);
  });
});

describe('recalls', () => {
  let lastVisit;

  beforeEach(async () => {
    lastVisit = await changeAppointment(await bookOn('2026-07-31'), {
      status: 'attended',
    });
  });

  it('start six months after the visit', async () => {
    await bookOn('2026-08-02');

    expect(await listIds('recall')).toEqual([lastVisit.id]);
  });

  it('list a patient once, by the last visit', async () => {
    await bookOn('2026-01-10', { patientId: lastVisit.patientId });

    expect(await listIds('recall')).toEqual([lastVisit.id]);
  });

  it('omit a patient who has booked', async () => {
    await bookOn('2027-03-01', { patientId: lastVisit.patientId });

    expect(await listIds('recall')).toEqual([]);
  });

  it.each(['cancelled', 'no_show'])(
    'ignore a later appointment with the status %s',
    async status => {
      await changeAppointment(
        await bookOn('2027-01-10', { patientId: lastVisit.patientId }),
        { status },
      );

      expect(await listIds('recall')).toEqual([lastVisit.id]);
    },
  );

  it('omit an archived patient', async () => {
    await readBody(
      clinic.patch(`/patients/${lastVisit.patientId}`, { archived: true }),
    );

    expect(await listIds('recall')).toEqual([]);
  });

  it.each([
    [89, 'contacted'],
    [91, 'pending'],
  ])('contacted %i days ago are %s', async (dayCount, expectedStatus) => {
    clock.advanceTime({ days: -dayCount });
    await readBody(setStatus(lastVisit, 'recall', 'contacted'));

    clock.setTime(START_TIME);

    expect(await listIds('recall', expectedStatus)).toEqual([lastVisit.id]);
  });

  it('continue with older visits on the next page', async () => {
    const { id } = await bookOn('2026-03-01');
    const { nextCursor } = await readBody(
      clinic.get('/follow-ups', { kind: 'recall', limit: 1 }),
    );

    const response = await clinic.get('/follow-ups', {
      kind: 'recall',
      cursor: nextCursor,
    });

    expect(response.body.items).toMatchObject([{ id }]);
  });
});
