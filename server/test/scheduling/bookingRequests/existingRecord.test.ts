import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestAppointment } from '../../support/clinicRecords.js';
import {
  createLinkablePatient,
  createLinkCode,
  createReturningUser,
  createTestDependant,
  createTestRequest,
  listItems,
  postAcceptance,
  postLink,
  unlinkAccount,
} from '../../support/patientView.js';

let clinic;
let user;
let dependantId;
let record;
let appointment;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
  dependantId = (await createTestDependant(user)).id;
  const request = await createTestRequest(user, clinic, { dependantId });
  record = await createLinkablePatient(clinic, {
    name: 'Laila Mahmoud Fathy',
  });
  await createTestAppointment(clinic, { patientId: record.id });
  appointment = await readBody(
    postAcceptance(clinic, request, { patientId: record.id }),
  );
});

async function linkRecord() {
  return readBody(
    postLink(user, await createLinkCode(clinic, record), { dependantId }),
  );
}

describe("an unlinked dependant's request, accepted on an existing record", () => {
  it('shows the requester only that appointment', async () => {
    expect(await listItems(user, '/me/appointments')).toMatchObject([
      { id: appointment.id },
    ]);
  });

  it.each(['/me/appointments', '/me/booking-requests', '/me/notifications'])(
    "reveals neither the record's name nor its id in %s",
    async path => {
      const items = await listItems(user, path);

      expect(items).toHaveLength(1);
      expect(JSON.stringify(items)).not.toMatch(
        new RegExp(`${record.name}|${record.id}`),
      );
    },
  );

  it('uses the same record for the next request', async () => {
    const nextRequest = await createTestRequest(user, clinic, {
      dependantId,
    });

    expect((await postAcceptance(clinic, nextRequest)).body.patientId).toBe(
      record.id,
    );
  });

  it('creates a record for the next request when patientId is null', async () => {
    const nextRequest = await createTestRequest(user, clinic, {
      dependantId,
    });

    const response = await postAcceptance(clinic, nextRequest, {
      patientId: null,
    });

    expect(response.body.patientName).toBe('Laila Hassan');
  });

  it('lists each appointment once after the record is linked', async () => {
    await linkRecord();

    expect(await listItems(user, '/me/appointments')).toHaveLength(2);
  });

  it('is erased with that record', async () => {
    await readBody(clinic.delete(`/patients/${record.id}`));

    expect(await listItems(user, '/me/booking-requests')).toEqual([]);
  });

  it('hides the appointment when a later link ends', async () => {
    await unlinkAccount(clinic, await linkRecord());

    expect(await listItems(user, '/me/appointments')).toEqual([]);
  });
});
