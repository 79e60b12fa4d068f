import { expect, it } from 'vitest';
import { addTestMember, signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createListedOrganisation } from '../../support/explore.js';
import { uploadTestFile } from '../../support/files.js';
import { createTestPage } from '../../support/publicPages.js';

const viewer = await signInUser();

function getListing({ id }) {
  return viewer.get(`/explore/organisations/${id}`);
}

it('returns 404 for an unpublished organisation', async () => {
  const clinic = await createListedOrganisation('Hidden', { published: false });

  expect((await getListing(clinic)).status).toBe(404);
});

it('returns the photos in their order', async () => {
  const clinic = await createListedOrganisation('Photographed');
  const files = [await uploadTestFile(clinic), await uploadTestFile(clinic)];
  const photoFileIds = files.map(file => file.id).reverse();
  for (const fileId of photoFileIds) {
    await readBody(clinic.post('/photos', { fileId }));
  }

  expect(await readBody(getListing(clinic))).toMatchObject({ photoFileIds });
});

it('returns the opening hours', async () => {
  const clinic = await createListedOrganisation('Mornings');
  const shifts = [{ weekday: 1, start: '08:00', end: '12:00' }];
  await readBody(clinic.put('/working-hours', { shifts }));

  expect(await readBody(getListing(clinic))).toMatchObject({ shifts });
});

it('lists only the dentists who have a published page', async () => {
  const { clinic, profile } = await createTestPage();
  await addTestMember(clinic, 'dentist');

  const { dentists } = await readBody(getListing(clinic));

  expect(dentists).toMatchObject([
    { name: 'Dr. Karim Adel', url: profile.url },
  ]);
});
