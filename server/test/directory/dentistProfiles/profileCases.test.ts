import { beforeEach, describe, expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestDentist,
  postProfileCase,
} from '../../support/publicPages.js';
import { clock, START_TIME } from '../../support/server.js';

const CONSENT_ERRORS = [{ field: 'consentConfirmed', code: 'unchecked' }];

let dentist;

beforeEach(async () => {
  dentist = await createTestDentist();
});

it('records the time of the consent', async () => {
  const profileCase = await readBody(postProfileCase(dentist));

  expect(profileCase.consentConfirmedAt).toBe(START_TIME);
});

it('rejects a case without consent', async () => {
  const response = await postProfileCase(dentist, { consentConfirmed: false });

  expect(response.body.errors).toEqual(CONSENT_ERRORS);
});

it("rejects another user's file", async () => {
  const file = await uploadTestFile(await signInUser());

  const response = await postProfileCase(dentist, { afterFileId: file.id });

  expect(response.body.errors).toEqual([
    { field: 'afterFileId', code: 'file_not_found' },
  ]);
});

it('returns 403 to a user who does not treat patients', async () => {
  expect((await postProfileCase(await signInUser())).status).toBe(403);
});

it('accepts 20 of 22 concurrent cases', async () => {
  const responses = await sendConcurrently(22, () => postProfileCase(dentist));

  expect(countStatuses(responses)).toEqual({ 201: 20, 409: 2 });
});

describe('a saved case', () => {
  let path;

  beforeEach(async () => {
    const { id } = await readBody(postProfileCase(dentist));
    path = `/me/profile-cases/${id}`;
    clock.advanceTime({ hours: 1 });
  });

  it('keeps its consent when the caption changes', async () => {
    const profileCase = await readBody(
      dentist.patch(path, { caption: 'Veneers' }),
    );

    expect(profileCase).toMatchObject({
      caption: 'Veneers',
      consentConfirmedAt: START_TIME,
    });
  });

  it('rejects a new photo without new consent', async () => {
    const file = await uploadTestFile(dentist);

    const response = await dentist.patch(path, { afterFileId: file.id });

    expect(response.body.errors).toEqual(CONSENT_ERRORS);
  });

  it('records new consent with a new photo', async () => {
    const file = await uploadTestFile(dentist);

    const profileCase = await readBody(
      dentist.patch(path, { afterFileId: file.id, consentConfirmed: true }),
    );

    expect(profileCase.consentConfirmedAt).toBe(clock.now().toISOString());
  });

  it('is omitted from the list after its deletion', async () => {
    await readBody(dentist.delete(path));

    const { items } = await readBody(dentist.get('/me/profile-cases'));
    expect(items).toEqual([]);
  });

  it.each(['get', 'patch', 'delete'])(
    'returns 404 to %s by another dentist',
    async method => {
      const otherDentist = await createTestDentist();

      expect((await otherDentist[method](path)).status).toBe(404);
    },
  );
});
