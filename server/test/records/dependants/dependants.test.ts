import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { listNotifications } from '../../support/notifications.js';
import {
  createReturningUser,
  createTestDependant,
  createTestRequest,
  listItems,
  postAcceptance,
} from '../../support/patientView.js';

const DEPENDANT_FIELDS = {
  name: 'Adam',
  birthDate: '2016-09-03',
  relation: 'son',
};

let user;

beforeEach(async () => {
  user = await signInUser();
});

it("lists only the user's own dependants", async () => {
  const dependant = await createTestDependant(user);
  await createTestDependant(await signInUser());

  expect(await listItems(user, '/me/dependants')).toEqual([dependant]);
});

it('changes only the given fields', async () => {
  const dependant = await createTestDependant(user);

  const response = await user.patch(`/me/dependants/${dependant.id}`, {
    name: 'Layla',
  });

  expect(response.body).toEqual({ ...dependant, name: 'Layla', version: 2 });
});

it('refuses a birth date in the future', async () => {
  const response = await user.post('/me/dependants', {
    ...DEPENDANT_FIELDS,
    birthDate: '2027-02-03',
  });

  expect(response.body.errors).toEqual([
    { field: 'birthDate', code: 'in_future' },
  ]);
});

it('adds at most 20 dependants', async () => {
  const responses = await sendConcurrently(22, index =>
    user.post('/me/dependants', {
      ...DEPENDANT_FIELDS,
      birthDate: `${2000 + index}-09-03`,
    }),
  );

  expect(countStatuses(responses)).toEqual({ 201: 20, 409: 2 });
});

it.each(['get', 'patch', 'delete'])(
  'returns 404 to a %s from another user',
  async method => {
    const { id } = await createTestDependant(await signInUser());

    expect((await user[method](`/me/dependants/${id}`)).status).toBe(404);
  },
);

describe('removing a dependant', () => {
  let clinic;
  let guardian;
  let appointment;

  beforeEach(async () => {
    clinic = await createTestClinic();
    guardian = await createReturningUser(clinic);
    const { id: dependantId } = await createTestDependant(guardian);
    const request = await createTestRequest(guardian, clinic, { dependantId });
    appointment = await readBody(postAcceptance(clinic, request));
    await createTestRequest(guardian, clinic, { dependantId });

    await readBody(guardian.delete(`/me/dependants/${dependantId}`));
  });

  it('ends their links', async () => {
    expect(
      await listItems(clinic, `/patients/${appointment.patientId}/links`),
    ).toEqual([]);
  });

  it("records the end of the link in the clinic's audit log", async () => {
    const [latestEntry] = await listItems(clinic, '/audit-log');

    expect(latestEntry).toMatchObject({
      action: 'account_unlinked',
      patientId: appointment.patientId,
    });
  });

  it('withdraws their pending request', async () => {
    expect(await listItems(clinic, '/booking-requests')).toEqual([]);
  });

  it('removes the notifications about them', async () => {
    expect(await listNotifications(guardian)).toEqual([]);
  });

  it("replaces the clinic's notifications of their requests with one of the withdrawal", async () => {
    expect(await listNotifications(clinic.user)).toMatchObject([
      { code: 'booking_request_dependant_removed', recordId: guardian.id },
    ]);
  });

  it('does not name them to the clinic', async () => {
    const [{ params }] = await listNotifications(clinic.user);

    expect(Object.keys(params)).toEqual(['requesterName']);
  });

  it('keeps their appointment at the clinic', async () => {
    expect(
      (await clinic.get(`/appointments/${appointment.id}`)).body.status,
    ).toBe('confirmed');
  });
});
