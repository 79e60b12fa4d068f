import { expect, it } from 'vitest';
import { readBody } from '../../support/client.js';
import {
  createTestDentist,
  getPublicStatus,
  getPublicText,
  putProfile,
} from '../../support/publicPages.js';
import { dependencies } from '../../support/server.js';

const PART_SIZE = 100;

const pageUrls = [];
for (let index = 0; index < PART_SIZE + 1; index += 1) {
  const profile = await readBody(putProfile(await createTestDentist()));
  pageUrls.push(profile.url);
}

async function listLocations(path, elementName) {
  const pattern = new RegExp(`<${elementName}><loc>(.*?)</loc>`, 'g');
  const xml = await getPublicText(path);
  return Array.from(xml.matchAll(pattern), match => match[1]);
}

it('returns an index when the pages exceed one part', async () => {
  const { PUBLIC_URL } = dependencies.config;

  expect(await listLocations('/sitemap.xml', 'sitemap')).toEqual([
    `${PUBLIC_URL}/sitemap.xml?part=1`,
    `${PUBLIC_URL}/sitemap.xml?part=2`,
  ]);
});

it('lists each page in exactly one part', async () => {
  const firstUrls = await listLocations('/sitemap.xml?part=1', 'url');
  const secondUrls = await listLocations('/sitemap.xml?part=2', 'url');

  expect([...firstUrls, ...secondUrls]).toEqual(pageUrls.toSorted());
});

it('returns 422 for part 0', async () => {
  expect(await getPublicStatus('/sitemap.xml?part=0')).toBe(422);
});
