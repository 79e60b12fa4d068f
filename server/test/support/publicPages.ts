import { anonymousClient, createTestClinic } from './accounts.js';
import { readBody } from './client.js';
import { uploadTestFile } from './files.js';
import { queryDatabase } from './server.js';

export async function createTestDentist() {
  const clinic = await createTestClinic();
  return clinic.user;
}

export function putProfile(user, fields = {}) {
  return user.put('/me/dentist-profile', {
    slug: `dr-${user.id}`,
    bio: 'Restorative dentist.',
    skills: ['Veneers', 'Implants'],
    published: true,
    ...fields,
  });
}

export async function postProfileCase(user, fields = {}) {
  return user.post('/me/profile-cases', {
    caption: 'Whitening in one visit',
    beforeFileId: (await uploadTestFile(user)).id,
    afterFileId: (await uploadTestFile(user)).id,
    consentConfirmed: true,
    ...fields,
  });
}

/** Returns a page with a photo and one case, whose dentist owns a published clinic. */
export async function createTestPage({ photo = {}, ...profileFields } = {}) {
  const clinic = await createTestClinic({
    published: true,
    phone: '+20227350001',
    lat: 30.06,
    lng: 31.22,
  });
  const { user } = clinic;
  const { id: photoFileId } = await uploadTestFile(user, photo);
  const profile = await readBody(
    putProfile(user, { photoFileId, ...profileFields }),
  );
  const profileCase = await readBody(postProfileCase(user));
  return { clinic, user, profile, profileCase, path: `/d/${profile.slug}` };
}

export function markDeletionRequested(user) {
  return queryDatabase(
    'UPDATE users SET deletion_requested_at = now() WHERE id = $1',
    [user.id],
  );
}

export async function getPublicStatus(path) {
  const response = await anonymousClient.get(path);
  return response.status;
}

export async function getPublicText(path) {
  const response = await anonymousClient.get(path);
  await readBody(response);
  return response.text;
}
