import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createReturningUser,
  createTestDependant,
  createTestRequest,
  listItems,
  postAcceptance,
} from '../../support/patientView.js';

let clinic;
let user;
let dependantId;
let request;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
  dependantId = (await createTestDependant(user)).id;
  request = await createTestRequest(user, clinic, { dependantId });
});

describe('a request for a dependant without a link', () => {
  it('creates no record when it is declined', async () => {
    await readBody(clinic.post(`/booking-requests/${request.id}/decline`));

    expect(await listItems(clinic, '/patients', { query: 'Laila' })).toEqual(
      [],
    );
  });

  it('creates one record over two accepted requests', async () => {
    await readBody(postAcceptance(clinic, request));
    await readBody(
      postAcceptance(
        clinic,
        await createTestRequest(user, clinic, { dependantId }),
      ),
    );

    expect(
      await listItems(clinic, '/patients', { query: 'Laila' }),
    ).toMatchObject([
      {
        name: 'Laila Hassan',
        birthDate: '2018-04-12',
        phone: user.destination,
      },
    ]);
  });

  it('links the guardian to the new record', async () => {
    const { patientId } = await readBody(postAcceptance(clinic, request));

    expect(await listItems(user, '/me/patient-links')).toContainEqual(
      expect.objectContaining({ patientId, dependantId }),
    );
  });

  it('reports a record with the same name to the clinic', async () => {
    await createTestPatient(clinic, { name: 'laila  hassan' });

    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      { patientId: null, hasNamesake: true },
    ]);
  });

  it("returns 404 when another clinic's record is picked", async () => {
    const { id } = await createTestPatient(await createTestClinic());

    expect(
      (await postAcceptance(clinic, request, { patientId: id })).status,
    ).toBe(404);
  });
});
