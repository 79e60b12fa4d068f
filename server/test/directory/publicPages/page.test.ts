import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  anonymousClient,
  createTestClinic,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createImage } from '../../support/files.js';
import {
  createTestPage,
  getPublicStatus,
  getPublicText,
  postProfileCase,
} from '../../support/publicPages.js';
import { dependencies, server } from '../../support/server.js';

const { path, profile } = await createTestPage();

function parseJsonLd(html) {
  return JSON.parse(html.match(/application\/ld\+json">(.*?)<\/script>/s)[1]);
}

it.each([
  ['title', '<title>Dr. Karim Adel · Dentist in Cairo | Cuspline</title>'],
  ['description', '<meta name="description" content="Restorative dentist.">'],
  ['canonical link', `<link rel="canonical" href="${profile.url}">`],
  [
    'Open Graph image',
    `<meta property="og:image" content="${profile.url}/photos/${profile.photoFileId}">`,
  ],
  ['case caption', 'Whitening in one visit'],
  ["clinic's phone", 'href="tel:+20227350001"'],
  ["clinic's directions", 'destination=30.06%2C31.22'],
])('has the %s', async (_description, expectedMarkup) => {
  expect(await getPublicText(path)).toContain(expectedMarkup);
});

it('describes the dentist and the clinic in JSON-LD', async () => {
  expect(parseJsonLd(await getPublicText(path))).toMatchObject({
    '@type': 'Person',
    name: 'Dr. Karim Adel',
    knowsAbout: ['Veneers', 'Implants'],
    worksFor: [{ name: 'Nile Smile Clinic', telephone: '+20227350001' }],
  });
});

it.each([
  ['is unpublished', { published: false }, 'dentist'],
  ['does not have the user as a dentist', { published: true }, 'frontdesk'],
])('omits a clinic that %s', async (_description, fields, role) => {
  const page = await createTestPage();
  const clinic = await createTestClinic({ name: 'Omitted', ...fields });
  await addTestMember(clinic, role, page.user);

  expect(await getPublicText(page.path)).not.toContain('Omitted');
});

describe('the language', () => {
  it.each([
    ['follows lang', '?lang=ar', 'en', 'lang="ar" dir="rtl"'],
    ['follows Accept-Language', '', 'ar-EG,en;q=0.5', 'lang="ar" dir="rtl"'],
    ['ignores an unknown lang', '?lang=fr', 'en', 'lang="en" dir="ltr"'],
  ])('%s', async (_description, search, acceptLanguage, expectedAttributes) => {
    const response = await supertest(server)
      .get(path + search)
      .set('Accept-Language', acceptLanguage);

    expect(response.text).toContain(`<html ${expectedAttributes}>`);
  });

  it("defaults to the dentist's", async () => {
    const page = await createTestPage();
    await readBody(page.user.patch('/me', { locale: 'ar' }));

    expect(await getPublicText(page.path)).toContain('<html lang="ar"');
  });
});

describe('markup in every text field', async () => {
  const markup = `"'></script></title><!--<i>&amp; <%= 1 %>`;
  const page = await createTestPage({ bio: markup, skills: [markup] });
  await readBody(page.user.patch('/me', { displayName: markup }));
  await readBody(postProfileCase(page.user, { caption: markup }));
  await createTestClinic({
    owner: page.user,
    published: true,
    name: markup,
    city: markup,
    address: markup,
  });
  const html = await getPublicText(page.path);

  it('opens no element or comment and closes no attribute', () => {
    expect(html).not.toMatch(/<i>|<!--|[^\\]"'/);
  });

  it('is unchanged in the parsed JSON-LD', () => {
    expect(parseJsonLd(html)).toMatchObject({
      name: markup,
      description: markup,
      knowsAbout: [markup],
    });
  });
});

it('allows no script and no other host', async () => {
  const response = await anonymousClient.get(path);

  expect(response.get('Content-Security-Policy')).toBe(
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  );
});

it.each(['photo', 'thumbnail'])(
  'serves the %s without metadata',
  async variant => {
    const content = await createImage()
      .withExif({ IFD0: { Artist: 'Mona Hassan' } })
      .jpeg()
      .toBuffer();
    const page = await createTestPage({ photo: { content } });

    const image = await readBody(
      anonymousClient.get(`${page.path}/photos/${page.profile.photoFileId}`, {
        variant,
      }),
    );

    expect(await sharp(image).metadata()).not.toHaveProperty('exif');
  },
);

it('does not serve the original of a photo', async () => {
  expect(
    await getPublicStatus(
      `${path}/photos/${profile.photoFileId}?variant=original`,
    ),
  ).toBe(422);
});

it.each([
  ['page.css', 200],
  ['logo.svg', 200],
  ['Cairo-Regular.ttf', 200],
  ['Cairo-Bold.ttf', 200],
  ['dentist.eta', 404],
  ['..%2F..%2Fpackage.json', 404],
])('responds to /assets/%s with %i', async (name, expectedStatus) => {
  expect(await getPublicStatus(`/assets/${name}`)).toBe(expectedStatus);
});

it.each(['dr-nobody', 'a%00b'])(
  'returns the not-found page for /d/%s',
  async slug => {
    const response = await anonymousClient.get(`/d/${slug}`);

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  },
);

it('lists a published page in the sitemap', async () => {
  expect(await getPublicText('/sitemap.xml')).toContain(
    `<loc>${profile.url}</loc>`,
  );
});

it('names the sitemap in robots.txt', async () => {
  expect(await getPublicText('/robots.txt')).toContain(
    `\nSitemap: ${dependencies.config.PUBLIC_URL}/sitemap.xml`,
  );
});
