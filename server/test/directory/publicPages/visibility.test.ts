import { beforeAll, describe, expect, it } from 'vitest';
import { createClient, readBody } from '../../support/client.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestDentist,
  createTestPage,
  getPublicStatus,
  getPublicText,
  markDeletionRequested,
  putProfile,
} from '../../support/publicPages.js';
import { clock } from '../../support/server.js';

describe.each([
  [
    'unpublishing',
    ({ user, profile }) =>
      readBody(putProfile(user, { ...profile, published: false })),
  ],
  ['a deletion request', ({ user }) => markDeletionRequested(user)],
  [
    'no longer treating patients',
    ({ clinic, user }) =>
      readBody(
        clinic.patch(`/members/${user.id}`, {
          role: 'owner',
          treatsPatients: false,
        }),
      ),
  ],
])('%s', (_description, hidePage) => {
  let page;

  beforeAll(async () => {
    page = await createTestPage();
    await hidePage(page);
  });

  it('hides the page', async () => {
    expect(await getPublicStatus(page.path)).toBe(404);
  });

  it('hides the portrait', async () => {
    expect(
      await getPublicStatus(`${page.path}/photos/${page.profile.photoFileId}`),
    ).toBe(404);
  });

  it('hides the case photos', async () => {
    expect(
      await getPublicStatus(
        `${page.path}/photos/${page.profileCase.afterFileId}`,
      ),
    ).toBe(404);
  });

  it('removes the page from the sitemap', async () => {
    expect(await getPublicText('/sitemap.xml')).not.toContain(page.path);
  });

  it("removes the dentist from the clinic's listing", async () => {
    const listing = await readBody(
      page.user.get(`/explore/organisations/${page.clinic.id}`),
    );

    expect(listing.dentists).toEqual([]);
  });
});

it('serves the case photos of a published page', async () => {
  const { path, profileCase } = await createTestPage();

  expect(
    await getPublicStatus(`${path}/photos/${profileCase.beforeFileId}`),
  ).toBe(200);
});

it("does not serve a dentist's file that is not on the page", async () => {
  const { path, user } = await createTestPage();
  const file = await uploadTestFile(user);

  expect(await getPublicStatus(`${path}/photos/${file.id}`)).toBe(404);
});

describe('the preview of an unpublished page', async () => {
  async function getPreviewPath(dentist) {
    const { url } = await readBody(dentist.get('/me/dentist-profile/preview'));
    return new URL(url).pathname;
  }

  const { user, profile } = await createTestPage({ published: false });
  const path = await getPreviewPath(user);

  it('shows the bio', async () => {
    expect(await getPublicText(path)).toContain(profile.bio);
  });

  it('serves the photos', async () => {
    expect(await getPublicStatus(`${path}/photos/${profile.photoFileId}`)).toBe(
      200,
    );
  });

  it('is not indexed', async () => {
    expect(await getPublicText(path)).toContain('content="noindex"');
  });

  it('works before the first save', async () => {
    const draftPath = await getPreviewPath(await createTestDentist());

    expect(await getPublicText(draftPath)).toContain('Dr. Karim Adel');
  });

  it('expires after 30 minutes', async () => {
    clock.advanceTime({ minutes: 30 });

    expect(await getPublicStatus(path)).toBe(404);
  });

  it('rejects a session token', async () => {
    expect(await getPublicStatus(`/page-previews/${user.token}`)).toBe(404);
  });

  it('has a token that the API rejects', async () => {
    const client = createClient({ token: path.split('/').at(-1) });

    expect((await client.get('/me')).status).toBe(401);
  });
});
