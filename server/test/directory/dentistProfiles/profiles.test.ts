import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { PDF_CONTENT, uploadTestFile } from '../../support/files.js';
import {
  createTestDentist,
  createTestPage,
  putProfile,
} from '../../support/publicPages.js';
import { queryDatabase } from '../../support/server.js';

describe('the suggested slug', () => {
  async function getSuggestedSlug(displayName) {
    const user = await signInUser({ displayName });
    const { slug } = await readBody(user.get('/me/dentist-profile'));
    return slug;
  }

  it('comes from the name', async () => {
    expect(await getSuggestedSlug('Dr. Chloé Adel')).toBe('dr-chloe-adel');
  });

  it('has a suffix when the name has no Latin letters', async () => {
    expect(await getSuggestedSlug('د. كريم عادل')).toMatch(/^dr-\w{8}$/);
  });

  it('has a suffix when another user has the slug', async () => {
    await readBody(putProfile(await createTestDentist(), { slug: 'dr-hala' }));

    expect(await getSuggestedSlug('Hala')).toMatch(/^dr-hala-\w{8}$/);
  });
});

it.each(['ab', 'two words', '-edge', 'a--b', 'a/b', 'كريم'])(
  'rejects the slug %s',
  async slug => {
    const response = await putProfile(await createTestDentist(), { slug });

    expect(response.body.errors).toEqual([
      { field: 'slug', code: 'invalid_slug' },
    ]);
  },
);

it("rejects another user's slug in any letter case", async () => {
  await readBody(putProfile(await createTestDentist(), { slug: 'dr-taken' }));

  const response = await putProfile(await createTestDentist(), {
    slug: 'DR-Taken',
  });

  expect(response.body.errors).toEqual([{ field: 'slug', code: 'taken' }]);
});

it('assigns a slug to one of five concurrent requests', async () => {
  const dentists = await sendConcurrently(5, createTestDentist);

  const responses = await sendConcurrently(5, index =>
    putProfile(dentists[index], { slug: 'dr-contended' }),
  );

  expect(countStatuses(responses)[200]).toBe(1);
});

it('returns 403 to a member who does not treat patients', async () => {
  const frontDesk = await addTestMember(await createTestClinic(), 'frontdesk');

  expect((await putProfile(frontDesk.user)).status).toBe(403);
});

it("rejects another user's file as the photo", async () => {
  const file = await uploadTestFile(await signInUser());

  const response = await putProfile(await createTestDentist(), {
    photoFileId: file.id,
  });

  expect(response.body.errors).toEqual([
    { field: 'photoFileId', code: 'file_not_found' },
  ]);
});

it('rejects a document as the photo', async () => {
  const dentist = await createTestDentist();
  const file = await uploadTestFile(dentist, { content: PDF_CONTENT });

  const response = await putProfile(dentist, { photoFileId: file.id });

  expect(response.body.errors).toEqual([
    { field: 'photoFileId', code: 'not_an_image' },
  ]);
});

it.each([
  ['deletes a removed photo', { photoFileId: null }, 404],
  ['keeps an unchanged photo', { bio: 'Edited' }, 200],
])('%s', async (_description, changes, expectedStatus) => {
  const { user, profile } = await createTestPage();

  await readBody(putProfile(user, { ...profile, ...changes }));

  const response = await user.get(`/me/files/${profile.photoFileId}`);
  expect(response.status).toBe(expectedStatus);
});

it('deletes every photo with the profile', async () => {
  const { user } = await createTestPage();

  await readBody(user.delete('/me/dentist-profile'));

  expect(
    await queryDatabase('SELECT id FROM files WHERE user_id = $1', [user.id]),
  ).toEqual([]);
});
