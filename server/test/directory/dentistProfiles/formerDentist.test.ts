import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { deleteOrganisation } from '../../support/deletion.js';
import { getPublicStatus, putProfile } from '../../support/publicPages.js';

let clinic;
let dentist;
let path;

beforeEach(async () => {
  clinic = await createTestClinic();
  dentist = await addTestMember(clinic, 'dentist');
  path = `/d/${(await readBody(putProfile(dentist.user))).slug}`;
});

it.each([
  ['leaves', () => readBody(dentist.post('/leave'))],
  [
    'becomes staff',
    () =>
      readBody(clinic.patch(`/members/${dentist.user.id}`, { role: 'staff' })),
  ],
  ['loses the clinic to deletion', () => deleteOrganisation(clinic)],
])(
  'keeps the page hidden when the dentist %s and then joins another clinic',
  async (_event, endTreating) => {
    await endTreating();

    await addTestMember(await createTestClinic(), 'dentist', dentist.user);

    expect(await getPublicStatus(path)).toBe(404);
  },
);

it('keeps the page public when the dentist leaves one of two clinics', async () => {
  await addTestMember(await createTestClinic(), 'dentist', dentist.user);

  await readBody(dentist.post('/leave'));

  expect(await getPublicStatus(path)).toBe(200);
});

describe('a dentist without a clinic', () => {
  beforeEach(async () => {
    await readBody(dentist.post('/leave'));
  });

  it('can edit the page', async () => {
    const response = await putProfile(dentist.user, {
      bio: 'On leave.',
      published: false,
    });

    expect(response.body.bio).toBe('On leave.');
  });

  it('cannot publish the page', async () => {
    expect((await putProfile(dentist.user)).status).toBe(403);
  });

  it('can delete the page', async () => {
    await readBody(dentist.user.delete('/me/dentist-profile'));

    expect((await dentist.user.get('/me/dentist-profile')).body.version).toBe(
      0,
    );
  });
});
