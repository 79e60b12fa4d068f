import { readBody } from './client.js';
import { uploadTestFile } from './files.js';
import { clock, queryDatabase, runJob } from './server.js';

/** Two patients, of whom the second has an invalid phone. */
export const PATIENT_LIST = [
  'Name,Phone',
  'Mona Hassan,01001234567',
  'Omar Saleh,=1+1',
];

/** `content` is a buffer or an array of lines. */
export async function postImport(member, content, kind = 'patients') {
  const file = await uploadTestFile(member, {
    name: 'list.csv',
    content: Array.isArray(content) ? Buffer.from(content.join('\n')) : content,
  });
  return member.post('/imports', { kind, fileId: file.id });
}

export async function createTestImport(
  member,
  content,
  { kind = 'patients', ...options } = {},
) {
  const listImport = await readBody(postImport(member, content, kind));
  return Object.keys(options).length > 0
    ? readBody(member.patch(`/imports/${listImport.id}`, options))
    : listImport;
}

export function postStart(member, { id }) {
  return member.post(`/imports/${id}/start`);
}

export function getImport(member, { id }) {
  return readBody(member.get(`/imports/${id}`));
}

/** Returns the payload of the import's current job. */
export async function getRun({ id }) {
  const [run] = await queryDatabase(
    'SELECT id, run_id AS "runId" FROM imports WHERE id = $1',
    [id],
  );
  return run;
}

/** Starts the import, runs its job and returns its final state. */
export async function finishImport(member, listImport) {
  await readBody(postStart(member, listImport));
  await runJob('runImport', await getRun(listImport));
  return getImport(member, listImport);
}

export async function importPatients(clinic, content, options = {}) {
  return finishImport(clinic, await createTestImport(clinic, content, options));
}

export async function importProducts(store, content) {
  return finishImport(
    store,
    await createTestImport(store, content, { kind: 'products' }),
  );
}

export function cleanUpAfter(duration) {
  clock.advanceTime(duration);
  return runJob('cleanUpImports');
}

/** Removes the queued job, as a worker does that takes it and then crashes. */
export async function loseQueuedJob(listImport) {
  const { runId } = await getRun(listImport);
  await queryDatabase('SELECT graphile_worker.remove_job($1)', [runId]);
}
