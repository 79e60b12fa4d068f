import Papa from 'papaparse';
import supertest from 'supertest';
import { Open } from 'unzipper-esm';
import { readBody } from './client.js';
import { server } from './server.js';

/** Returns the ZIP file of `client`, a user or a member client. */
export function downloadArchive(client) {
  return readBody(
    supertest(server)
      .get(`${client.basePath ?? '/me'}/export`)
      .auth(client.token ?? client.user.token, { type: 'bearer' })
      .responseType('blob'),
  );
}

/** Returns the export of `client` as the content of each path. */
export async function downloadExport(client) {
  const { files } = await Open.buffer(await downloadArchive(client));
  return Object.fromEntries(
    await Promise.all(
      files.map(async file => [file.path, await file.buffer()]),
    ),
  );
}

export function readTable(archive, name) {
  return Papa.parse(archive[`${name}.csv`].toString(), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

export function getAllText(archive) {
  return Object.values(archive).join('\n');
}

export async function exportTable(member, name) {
  return readTable(await downloadExport(member), name);
}
