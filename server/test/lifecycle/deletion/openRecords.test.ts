import { beforeEach, describe, expect, it } from 'vitest';
import { createTenant } from '../../isolation/support/tenant.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestAppointment } from '../../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
} from '../../support/courses.js';
import { deleteOrganisation } from '../../support/deletion.js';
import {
  createReturningUser,
  createTestRequest,
} from '../../support/patientView.js';

async function listCancellations(owner) {
  const { cancellations } = await readBody(owner.get('/deletion'));
  return cancellations;
}

describe('the only member of a clinic with a future appointment', () => {
  let clinic;
  let appointment;

  beforeEach(async () => {
    clinic = await createTestClinic();
    appointment = await createTestAppointment(clinic);
  });

  it('gets the clinic as blocking in the preview', async () => {
    expect(await readBody(clinic.user.get('/me/deletion'))).toMatchObject({
      blockingOrganisations: [{ id: clinic.id, hasOtherMembers: false }],
      includedOrganisations: [],
    });
  });

  it('cannot delete the account, and keeps the appointment', async () => {
    const response = await clinic.user.post('/me/deletion');

    expect(response.body.code).toBe('organisation_has_open_records');
    expect(
      (await clinic.get(`/appointments/${appointment.id}`)).body.status,
    ).toBe('confirmed');
  });

  it('can delete the account after the clinic', async () => {
    await deleteOrganisation(clinic);

    expect((await clinic.user.post('/me/deletion')).status).toBe(200);
  });
});

describe("the preview of an organisation's deletion", () => {
  it("counts a clinic's future appointments and pending requests", async () => {
    const clinic = await createTestClinic();
    await createTestAppointment(clinic);
    await createTestRequest(await createReturningUser(clinic), clinic);

    expect(await listCancellations(clinic)).toEqual([
      { kind: 'appointments', count: 1 },
      { kind: 'bookingRequests', count: 1 },
    ]);
  });

  it("counts an academy's enrolled and waitlisted participants", async () => {
    const academy = await createTestAcademy();
    await enrolNewUsers(await createTestCourse(academy), 2);

    expect(await listCancellations(academy)).toEqual([
      { kind: 'enrolments', count: 2 },
    ]);
  });

  it("counts the clinic's open work with each kind of partner", async () => {
    const { clinic } = await createTenant();

    const cancellations = await listCancellations(clinic);

    expect(cancellations.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining([
        'labCases',
        'priceRequests',
        'orders',
        'groupBuys',
      ]),
    );
  });
});
