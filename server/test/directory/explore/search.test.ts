import { beforeEach, expect, it } from 'vitest';
import { addTestMember, signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  CAIRO,
  createListedOrganisation,
  GIZA,
  unpublishAllOrganisations,
} from '../../support/explore.js';
import { listItems } from '../../support/patientView.js';
import { putProfile } from '../../support/publicPages.js';

const viewer = await signInUser();

let dentist;

beforeEach(async () => {
  await unpublishAllOrganisations();
  await createListedOrganisation('Maadi Dental', CAIRO);
  const clinic = await createListedOrganisation('Nile Smile', {
    ...CAIRO,
    address: '26 July Street, Zamalek',
  });
  dentist = (await addTestMember(clinic, 'dentist')).user;
  await readBody(
    putProfile(dentist, { skills: ['Root canal', 'تقويم الأسنان'] }),
  );
});

async function searchNames(query) {
  const listings = await listItems(viewer, '/explore/organisations', query);
  return listings.map(listing => listing.name);
}

it.each([
  'Zamalek',
  'july street',
  'Salma',
  'root canal',
  'تقويم',
  'salma zamalek',
])('finds the clinic by "%s"', async query => {
  expect(await searchNames({ query })).toEqual(['Nile Smile']);
});

it('finds the clinic by its dentist when sorting by distance', async () => {
  expect(await searchNames({ query: 'Salma', ...GIZA })).toEqual([
    'Nile Smile',
  ]);
});

it('does not find a dentist whose page is unpublished', async () => {
  await readBody(putProfile(dentist, { published: false }));

  expect(await searchNames({ query: 'Salma' })).toEqual([]);
});
