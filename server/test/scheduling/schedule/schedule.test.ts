import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { patchHealthFile } from '../../support/patientRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function getDaySchedule(date, filter = {}) {
  return readBody(clinic.get('/appointments', { date, ...filter }));
}

describe('day schedule', () => {
  it('ends a day that starts at 01:00 at the next midnight', async () => {
    const lastOfDay = await createTestAppointment(clinic, {
      start: '2026-04-24T23:30:00+03:00',
    });
    await createTestAppointment(clinic, { start: '2026-04-25T00:00:00+03:00' });

    const { items } = await getDaySchedule('2026-04-24');

    expect(items).toMatchObject([{ id: lastOfDay.id }]);
  });

  it('includes an appointment that started on the previous day', async () => {
    const { id } = await createTestAppointment(clinic, {
      start: getCairoInstant('23:45'),
    });

    const { items } = await getDaySchedule('2027-02-02');

    expect(items).toMatchObject([{ id }]);
  });

  it('filters by dentist', async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    const { id } = await createTestAppointment(dentist);
    await createTestAppointment(clinic);

    const { items } = await getDaySchedule('2027-02-01', {
      dentistUserId: dentist.user.id,
    });

    expect(items).toMatchObject([{ id }]);
  });

  it('shows only the times of an appointment at another clinic', async () => {
    await createTestAppointment(await createTestClinic({ owner: clinic.user }));

    const { items, dentists } = await getDaySchedule('2027-02-01');

    expect(items).toEqual([]);
    expect(dentists[0].busyElsewhere).toEqual([
      { start: getCairoInstant('10:00'), end: getCairoInstant('10:30') },
    ]);
  });
});

describe("a dentist's bookings", () => {
  it('lists all clinics in time order', async () => {
    await createTestAppointment(clinic, { start: getCairoInstant('11:00') });
    await createTestAppointment(
      await createTestClinic({ owner: clinic.user, name: 'Maadi Dental' }),
    );

    const response = await clinic.user.get('/me/bookings');

    expect(response.body.items.map(booking => booking.clinicName)).toEqual([
      'Maadi Dental',
      'Nile Smile Clinic',
    ]);
  });

  it("starts at the clinic's midnight", async () => {
    await createTestAppointment(clinic, {
      start: getCairoInstant('23:00', '2027-01-31'),
    });
    const { id } = await createTestAppointment(clinic, {
      start: getCairoInstant('00:00'),
    });

    const response = await clinic.user.get('/me/bookings');

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it('sets hasHealthAlert only for a patient with an allergy', async () => {
    const { patientId } = await createTestAppointment(clinic);
    await createTestAppointment(clinic, { start: getCairoInstant('11:00') });
    await readBody(
      patchHealthFile(clinic, { id: patientId }, { allergies: ['Latex'] }),
    );

    const { items } = await readBody(clinic.user.get('/me/bookings'));

    expect(items).toMatchObject([
      { hasHealthAlert: true },
      { hasHealthAlert: false },
    ]);
  });

  it('omits a clinic that the dentist has left', async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    await createTestAppointment(dentist, { start: getCairoInstant('08:00') });
    await dentist.post('/leave');

    const response = await dentist.user.get('/me/bookings');

    expect(response.body.items).toEqual([]);
  });
});
