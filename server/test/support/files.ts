import sharp from 'sharp';
import supertest from 'supertest';
import { readBody } from './client.js';
import { server } from './server.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

/** Returns a sharp pipeline of one colour; the caller chooses the format. */
export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Uploads as `client`, a user or a member client. The content is a small PNG by default. */
export async function postFile(
  client,
  { name = 'x-ray.png', content = undefined, contentType = undefined } = {},
) {
  const body = content ?? (await createImage().png().toBuffer());
  return supertest(server)
    .post(`${client.basePath ?? '/me'}/files`)
    .auth(client.token ?? client.user.token, { type: 'bearer' })
    .attach('file', body, { filename: name, contentType });
}

export function uploadTestFile(client, file = {}) {
  return readBody(postFile(client, file));
}
