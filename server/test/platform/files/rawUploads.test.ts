import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { basename } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createImage, PDF_CONTENT } from '../../support/files.js';
import { dependencies, server } from '../../support/server.js';

const MEGABYTE = 1024 * 1024;

const user = await signInUser();

/** Starts a chunked upload, as the app sends it. */
function startUpload(headers = {}) {
  return request({
    host: '127.0.0.1',
    port: server.address().port,
    method: 'POST',
    path: '/me/files',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/octet-stream',
      'Transfer-Encoding': 'chunked',
      ...headers,
    },
  });
}

async function readResponse(upload) {
  const [response] = await once(upload, 'response');
  return json(response);
}

function uploadContent(content, headers = {}) {
  return readResponse(startUpload(headers).end(content));
}

async function countStoredFiles() {
  const paths = await readdir(dependencies.config.FILE_DIRECTORY, {
    recursive: true,
  });
  return paths.filter(path => basename(path) === 'original').length;
}

it('stores the body as the file', async () => {
  const content = await createImage().png().toBuffer();

  const { id } = await uploadContent(content, { 'File-Size': content.length });

  expect(await readBody(user.get(`/me/files/${id}`))).toEqual(content);
});

it.each([
  ['تقرير الأشعة.pdf', 'تقرير الأشعة.pdf'],
  ['../../report.pdf', 'report.pdf'],
  ['', 'file'],
])('decodes and normalises the name %j', async (name, expectedName) => {
  const file = await uploadContent(PDF_CONTENT, {
    'File-Name': encodeURIComponent(name),
  });

  expect(file.name).toBe(expectedName);
});

it('returns 400 for a body that is shorter than File-Size', async () => {
  const problem = await uploadContent(PDF_CONTENT, {
    'File-Size': PDF_CONTENT.length + 1,
  });

  expect(problem).toMatchObject({ status: 400, code: 'malformed_request' });
});

it('returns 422 for a File-Size that is not a number', async () => {
  const problem = await uploadContent(PDF_CONTENT, { 'File-Size': 'large' });

  expect(problem).toMatchObject({
    status: 422,
    errors: [{ field: 'File-Size' }],
  });
});

it('refuses a File-Size above the storage limit before the body arrives', async () => {
  const upload = startUpload({ 'File-Size': 51 * 1024 * MEGABYTE });
  upload.flushHeaders();

  const problem = await readResponse(upload);
  upload.destroy();

  expect(problem.code).toBe('user_storage_full');
});

it.each([
  [0, { size: 300 * MEGABYTE }],
  [1, { status: 413, params: { maxMegabytes: 300 } }],
])(
  'answers 300 MB plus %i bytes with %j',
  async (extraByteCount, expectedBody) => {
    const upload = startUpload();
    const chunk = Buffer.alloc(MEGABYTE);
    for (let index = 0; index < 300; index += 1) {
      upload.write(chunk);
    }

    upload.end(Buffer.alloc(extraByteCount));

    expect(await readResponse(upload)).toMatchObject(expectedBody);
  },
);

it('leaves nothing of an aborted upload', async () => {
  const previousCount = await countStoredFiles();
  const upload = startUpload();
  upload.write(Buffer.alloc(MEGABYTE));
  await expect
    .poll(countStoredFiles, { timeout: 5000 })
    .toBe(previousCount + 1);

  await once(upload.destroy(), 'error');

  await expect.poll(countStoredFiles, { timeout: 5000 }).toBe(previousCount);
});
