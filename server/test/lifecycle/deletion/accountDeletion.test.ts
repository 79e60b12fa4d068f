import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { countStatuses, readBody } from '../../support/client.js';
import {
  COMPLETION_TIME,
  deleteAccount,
  deleteOrganisation,
  LAST_UNDO_TIME,
  signInAgain,
} from '../../support/deletion.js';
import { startLongPoll } from '../../support/notifications.js';
import { createTestPage, getPublicStatus } from '../../support/publicPages.js';
import { clock } from '../../support/server.js';

describe('a deletion request', () => {
  it('completes in 30 days', async () => {
    expect(await deleteAccount(await signInUser())).toEqual({
      completesAt: COMPLETION_TIME,
    });
  });

  it('revokes every session', async () => {
    const phone = await signInUser();
    const tablet = await signInUser({ destination: phone.destination });

    await deleteAccount(phone);

    const responses = await Promise.all([phone.get('/me'), tablet.get('/me')]);
    expect(countStatuses(responses)).toEqual({ 401: 2 });
  });

  it('ends a waiting long poll', async () => {
    const user = await signInUser();
    const { response } = await startLongPoll(user);

    await deleteAccount(user);

    expect((await response).status).toBe(401);
  });

  it('hides the public page immediately', async () => {
    const { clinic, user, path } = await createTestPage();
    await addTestMember(clinic, 'owner');

    await deleteAccount(user);

    expect(await getPublicStatus(path)).toBe(404);
  });
});

describe('a sign-in', () => {
  let user;

  beforeEach(async () => {
    user = await signInUser();
    await deleteAccount(user);
  });

  it('cancels the deletion until its completion time', async () => {
    clock.setTime(LAST_UNDO_TIME);

    expect(await signInAgain(user)).toMatchObject({
      isDeletionCancelled: true,
      user: { id: user.id, deletionRequestedAt: null },
    });
  });

  it('reports the cancellation only once', async () => {
    await signInAgain(user);

    expect(await signInAgain(user)).toMatchObject({
      isDeletionCancelled: false,
    });
  });

  it('creates a new account from the completion time on, even before the job has run', async () => {
    clock.setTime(COMPLETION_TIME);

    const result = await signInAgain(user);

    expect(result.user.id).not.toBe(user.id);
    expect(result.isDeletionCancelled).toBe(false);
  });
});

describe('the only owner of an organisation with other members', () => {
  let clinic;
  let dentist;

  beforeEach(async () => {
    clinic = await createTestClinic();
    dentist = await addTestMember(clinic, 'dentist');
  });

  it('gets the blocking organisation in the preview', async () => {
    expect(await readBody(clinic.user.get('/me/deletion'))).toEqual({
      completesAt: COMPLETION_TIME,
      blockingOrganisations: [
        {
          id: clinic.id,
          type: 'clinic',
          name: 'Nile Smile Clinic',
          hasOtherMembers: true,
        },
      ],
      includedOrganisations: [],
    });
  });

  it('is refused, and keeps the account unchanged', async () => {
    const response = await clinic.user.post('/me/deletion');

    expect(response.body).toMatchObject({ status: 409, code: 'last_owner' });
    expect(await readBody(clinic.user.get('/me'))).toMatchObject({
      deletionRequestedAt: null,
    });
  });

  it('can delete the account once the organisation has another owner', async () => {
    await readBody(
      clinic.patch(`/members/${dentist.user.id}`, { role: 'owner' }),
    );

    await deleteAccount(clinic.user);

    expect((await dentist.get('/patients')).status).toBe(200);
  });

  it('can delete the account after deleting the organisation', async () => {
    await deleteOrganisation(clinic);

    expect((await clinic.user.post('/me/deletion')).status).toBe(200);
  });
});

describe('an owner whose co-owner awaits deletion', () => {
  let clinic;

  beforeEach(async () => {
    clinic = await createTestClinic();
    const coOwner = await addTestMember(clinic, 'owner');
    await deleteAccount(coOwner.user);
  });

  it('cannot leave', async () => {
    expect((await clinic.post('/leave')).body.code).toBe('last_owner');
  });

  it('cannot take another role', async () => {
    const response = await clinic.patch(`/members/${clinic.user.id}`, {
      role: 'dentist',
    });

    expect(response.body.code).toBe('last_owner');
  });

  it('cannot delete their own account', async () => {
    expect((await clinic.user.post('/me/deletion')).body.code).toBe(
      'last_owner',
    );
  });
});

it('refuses one of two owners who delete their accounts concurrently', async () => {
  const clinic = await createTestClinic();
  const coOwner = await addTestMember(clinic, 'owner');

  const responses = await Promise.all([
    clinic.user.post('/me/deletion'),
    coOwner.user.post('/me/deletion'),
  ]);

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

describe('an organisation with no other member', () => {
  let clinic;

  beforeEach(async () => {
    clinic = await createTestClinic({ published: true });
  });

  it('is named in the preview', async () => {
    expect(await readBody(clinic.user.get('/me/deletion'))).toMatchObject({
      blockingOrganisations: [],
      includedOrganisations: [{ name: 'Nile Smile Clinic' }],
    });
  });

  it('is hidden with the account', async () => {
    const visitor = await signInUser();

    await deleteAccount(clinic.user);

    expect(
      (await visitor.get(`/explore/organisations/${clinic.id}`)).status,
    ).toBe(404);
  });

  it('is restored by the sign-in', async () => {
    await deleteAccount(clinic.user);

    const { user } = await signInAgain(clinic.user);

    expect(user.memberships).toMatchObject([
      { orgId: clinic.id, organisation: { published: true } },
    ]);
  });

  it('stays deleted when it was deleted on its own', async () => {
    await deleteOrganisation(clinic);
    await deleteAccount(clinic.user);

    const { user } = await signInAgain(clinic.user);

    expect(user.memberships).toEqual([]);
  });
});
