import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createImage,
  PDF_CONTENT,
  postFile,
  uploadTestFile,
} from '../../support/files.js';

const clinic = await createTestClinic();

const HEIC_CONTENT = Buffer.from(
  '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  'latin1',
);
const SVG_CONTENT = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
);

function downloadFile(file, variant = 'original') {
  return clinic.get(`/files/${file.id}`, { variant });
}

/** A landscape JPEG whose EXIF data turns it to portrait, as a phone's camera writes it. */
function createCameraPhoto() {
  return createImage({ width: 3000, height: 1500 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 3/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

describe('content types', () => {
  it('ignores the declared type and the extension', async () => {
    const file = await uploadTestFile(clinic, {
      name: 'report.pdf',
      contentType: 'application/pdf',
    });

    expect(file).toMatchObject({ contentType: 'image/png', isImage: true });
  });

  it.each([
    ['UTF-8', Buffer.from('الاسم,الهاتف\r\nأحمد,0100\r\n')],
    ['UTF-16', Buffer.from('\ufeffname\tphone\n', 'utf16le')],
    ['Windows-1256', Buffer.from([0xc3, 0xcd, 0xe3, 0xcf, 0x2c, 0x31, 0x0a])],
    ['a header that starts like a bitmap', Buffer.from('BMI,name\n22,Mona\n')],
  ])('reads a CSV file with %s as text', async (_description, content) => {
    const file = await uploadTestFile(clinic, {
      name: 'patients.csv',
      content,
    });

    expect(file).toMatchObject({
      contentType: 'text/plain',
      size: content.length,
    });
  });

  it('returns 429 when decoding an image times out', async () => {
    const content = await createImage().png().toBuffer();
    vi.spyOn(sharp.prototype, 'toBuffer').mockRejectedValueOnce(
      new Error('timeout: 42% complete'),
    );

    const response = await postFile(clinic, { content });

    expect(response.body).toMatchObject({ status: 429, code: 'image_timeout' });
  });

  it('does not decode an image with too many pixels', async () => {
    const content = await createImage({ width: 11_000, height: 11_000 })
      .png({ compressionLevel: 1 })
      .toBuffer();

    const file = await uploadTestFile(clinic, { content });

    expect(file).toMatchObject({ contentType: 'image/png', isImage: false });
  });

  it('does not decode a progressive image that needs too much memory', async () => {
    const content = await createImage({ width: 7000, height: 6000 })
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();

    const file = await uploadTestFile(clinic, { content });

    expect(file).toMatchObject({ contentType: 'image/jpeg', isImage: false });
  });
});

describe('names', () => {
  it.each([
    ['أشعة بانوراما.png', 'أشعة بانوراما.png'],
    [encodeURIComponent('أشعة 1.png'), 'أشعة 1.png'],
    ['100% done.png', '100% done.png'],
    ['..%2F..%2Fscan.png', 'scan.png'],
    ['scan\u202egnp.exe', 'scangnp.exe'],
    [`${'a'.repeat(300)}.png`, `${'a'.repeat(100)}.png`],
  ])('normalises the name %j', async (name, expectedName) => {
    const file = await uploadTestFile(clinic, { name });

    expect(file.name).toBe(expectedName);
  });
});

describe('downloads', () => {
  it('keeps the original bytes', async () => {
    const content = await createCameraPhoto();
    const file = await uploadTestFile(clinic, { content });

    const original = await readBody(downloadFile(file));

    expect(original.equals(content)).toBe(true);
  });

  it.each([
    ['photo', 1024, 2048],
    ['thumbnail', 320, 640],
  ])(
    'serves the %s upright, resized and without metadata',
    async (variant, width, height) => {
      const file = await uploadTestFile(clinic, {
        content: await createCameraPhoto(),
      });

      const metadata = await sharp(
        await readBody(downloadFile(file, variant)),
      ).metadata();

      expect(metadata).toMatchObject({ format: 'jpeg', width, height });
      expect(metadata.exif).toBeUndefined();
    },
  );

  it('serves a PDF inline', async () => {
    const file = await uploadTestFile(clinic, { content: PDF_CONTENT });

    const { headers } = await downloadFile(file);

    expect(headers['content-type']).toBe('application/pdf');
    expect(headers['content-disposition']).toBeUndefined();
  });

  it.each([
    ['HTML', Buffer.from('<!doctype html><p>Report</p>')],
    ['SVG', SVG_CONTENT],
    ['HEIC', HEIC_CONTENT],
    [
      'a corrupt JPEG',
      Buffer.concat([Buffer.from('ffd8ffe000', 'hex'), randomBytes(64)]),
    ],
  ])('serves %s only as a download', async (_description, content) => {
    const file = await uploadTestFile(clinic, { name: 'a.png', content });

    const { headers } = await downloadFile(file);

    expect(headers['content-disposition']).toMatch(
      /^attachment; filename="?a\.png"?$/,
    );
  });

  it('returns 404 for the thumbnail of a document', async () => {
    const file = await uploadTestFile(clinic, { content: PDF_CONTENT });

    const response = await downloadFile(file, 'thumbnail');

    expect(response.status).toBe(404);
  });
});

describe('access', () => {
  it('returns 403 when clinic staff upload', async () => {
    const response = await postFile(await addTestMember(clinic, 'staff'));

    expect(response.status).toBe(403);
  });

  it("returns 404 for a colleague's upload, which only its record's route serves", async () => {
    const file = await uploadTestFile(await addTestMember(clinic, 'dentist'));

    const response = await downloadFile(file);

    expect(response.status).toBe(404);
  });

  it("serves a user's file to that user only", async () => {
    const file = await uploadTestFile(clinic.user);
    const otherUser = await signInUser();

    const ownResponse = await clinic.user.get(`/me/files/${file.id}`);
    const otherResponse = await otherUser.get(`/me/files/${file.id}`);

    expect([ownResponse.status, otherResponse.status]).toEqual([200, 404]);
  });
});
