import { beforeEach, describe, expect, it } from 'vitest';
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

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic({ lat: 30, lng: 31 });
});

function postPhoto(file) {
  return clinic.post('/photos', { fileId: file.id });
}

async function addPhoto() {
  const file = await uploadTestFile(clinic);
  await readBody(postPhoto(file));
  return file;
}

describe('details', () => {
  it('changes only the given fields', async () => {
    const profile = await readBody(clinic.get(''));

    const response = await clinic.patch('', {
      description: 'Family dentistry',
    });

    expect(response.body).toEqual({
      ...profile,
      version: 2,
      description: 'Family dentistry',
    });
  });

  it("reads a national phone number in the organisation's country", async () => {
    const response = await clinic.patch('', { phone: '0100 123 4567' });

    expect(response.body.phone).toBe('+201001234567');
  });

  it('returns 422 when only one coordinate is cleared', async () => {
    const response = await clinic.patch('', { lat: null });

    expect(response.body.errors).toEqual([{ field: 'lat', code: 'required' }]);
  });

  it.each([
    ['frontdesk', 200],
    ['dentist', 403],
  ])('responds to an edit by role %s with %i', async (role, expectedStatus) => {
    const member = await addTestMember(clinic, role);

    const response = await member.patch('', { published: true });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('photos', () => {
  it('moves the cover photo to the front and keeps the order of the others', async () => {
    const photos = [await addPhoto(), await addPhoto(), await addPhoto()];

    await clinic.put('/cover-photo', { fileId: photos[2].id });

    const profile = await readBody(clinic.get(''));
    expect(profile.photos).toEqual([photos[2], photos[0], photos[1]]);
  });

  it('accepts nine of ten concurrent photos', async () => {
    const files = await sendConcurrently(10, () => uploadTestFile(clinic));

    const responses = await Promise.all(files.map(postPhoto));

    expect(countStatuses(responses)).toEqual({ 201: 9, 409: 1 });
  });

  it('returns 422 for a file that is not an image', async () => {
    const response = await postPhoto(
      await uploadTestFile(clinic, { content: PDF_CONTENT }),
    );

    expect(response.body.errors).toEqual([
      { field: 'fileId', code: 'not_an_image' },
    ]);
  });

  it("returns 422 for a file of the same user's other organisation", async () => {
    const otherClinic = await createTestClinic({ owner: clinic.user });

    const response = await postPhoto(await uploadTestFile(otherClinic));

    expect(response.body.errors).toEqual([
      { field: 'fileId', code: 'file_not_found' },
    ]);
  });

  it.each([
    [true, 200],
    [false, 404],
  ])(
    'with published %s, responds to a non-member with %i',
    async (published, expectedStatus) => {
      const photo = await addPhoto();
      await clinic.patch('', { published });
      const user = await signInUser();

      const response = await user.get(`/organisation-photos/${photo.id}`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('serves a photo to a member before publishing', async () => {
    const photo = await addPhoto();

    const response = await clinic.user.get(`/organisation-photos/${photo.id}`);

    expect(response.type).toBe('image/jpeg');
  });

  it('never serves the original, which has the metadata', async () => {
    const photo = await addPhoto();

    const response = await clinic.user.get(`/organisation-photos/${photo.id}`, {
      variant: 'original',
    });

    expect(response.status).toBe(422);
  });

  it("returns 404 for removing another organisation's photo", async () => {
    const photo = await addPhoto();
    const otherClinic = await createTestClinic();

    const response = await otherClinic.delete(`/photos/${photo.id}`);

    expect(response.status).toBe(404);
  });
});
