import { describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { deleteOrganisation, postRestore } from '../../support/deletion.js';
import {
  cleanUpAfter,
  createTestImport,
  finishImport,
  getImport,
  getRun,
  importPatients,
  loseQueuedJob,
  PATIENT_LIST,
  postStart,
} from '../../support/imports.js';
import { listItems } from '../../support/patientView.js';
import { queryDatabase, runJob } from '../../support/server.js';

const AMBIGUOUS_LIST = ['Name,DOB', 'Mona Hassan,05/06/1990'];

async function startTestImport(clinic) {
  const listImport = await createTestImport(clinic, PATIENT_LIST);
  await readBody(postStart(clinic, listImport));
  return listImport;
}

it('does not start while the date order is ambiguous', async () => {
  const clinic = await createTestClinic();

  const response = await postStart(
    clinic,
    await createTestImport(clinic, AMBIGUOUS_LIST),
  );

  expect(response.body).toMatchObject({
    status: 409,
    code: 'date_order_required',
  });
});

it('uses the date order that the user chose', async () => {
  const clinic = await createTestClinic();

  await importPatients(clinic, AMBIGUOUS_LIST, { dateOrder: 'month_first' });

  expect(await listItems(clinic, '/patients')).toMatchObject([
    { birthDate: '1990-05-06' },
  ]);
});

it('starts one of two imports at a time', async () => {
  const clinic = await createTestClinic();
  const imports = await sendConcurrently(2, () =>
    createTestImport(clinic, PATIENT_LIST),
  );

  const responses = await sendConcurrently(6, index =>
    postStart(clinic, imports[index % 2]),
  );

  expect(countStatuses(responses)).toEqual({ 202: 1, 409: 5 });
});

it('saves no row when its last statement fails', async () => {
  const clinic = await createTestClinic();
  const maxInteger = 2 ** 31 - 1;
  await queryDatabase('INSERT INTO invoice_counters VALUES ($1, $2)', [
    clinic.id,
    maxInteger,
  ]);

  const { status } = await importPatients(
    clinic,
    ['Name,Balance', 'Mona,300'],
    {
      mapping: { name: 0, balance: 1 },
    },
  );

  expect([status, await listItems(clinic, '/patients')]).toEqual([
    'failed',
    [],
  ]);
});

it('is recorded in the audit log', async () => {
  const clinic = await createTestClinic();

  await importPatients(clinic, PATIENT_LIST);

  expect(
    await listItems(clinic, '/audit-log', { category: 'data' }),
  ).toMatchObject([
    { action: 'records_imported', actorUserId: clinic.user.id },
  ]);
});

it('saves each row once when a stalled run is replaced', async () => {
  const clinic = await createTestClinic();
  const listImport = await startTestImport(clinic);
  await loseQueuedJob(listImport);
  const silentRun = runJob('runImport', await getRun(listImport));

  await cleanUpAfter({ minutes: 1 });
  await Promise.all([silentRun, runJob('runImport', await getRun(listImport))]);

  expect(await listItems(clinic, '/patients')).toHaveLength(2);
});

it('keeps a run that waits for a worker', async () => {
  const listImport = await startTestImport(await createTestClinic());
  const run = await getRun(listImport);

  await cleanUpAfter({ minutes: 10 });

  expect(await getRun(listImport)).toEqual(run);
});

it.each([
  [5000, 'runImport'],
  [5001, 'runLargeImport'],
])('queues a list of %i rows as %s', async (rowCount, expectedName) => {
  const clinic = await createTestClinic();
  const names = Array.from(
    { length: rowCount },
    (_, index) => `Patient ${index}`,
  );
  const listImport = await createTestImport(clinic, ['Name', ...names]);

  await readBody(postStart(clinic, listImport));

  const { runId } = await getRun(listImport);
  expect(
    await queryDatabase(
      'SELECT task_identifier AS name FROM graphile_worker.jobs WHERE key = $1',
      [runId],
    ),
  ).toEqual([{ name: expectedName }]);
});

describe('after three stalled runs', () => {
  async function createFailedImport(clinic) {
    const listImport = await startTestImport(clinic);
    for (let runCount = 0; runCount < 3; runCount += 1) {
      await loseQueuedJob(listImport);
      await cleanUpAfter({ minutes: 1 });
    }
    return getImport(clinic, listImport);
  }

  it('fails', async () => {
    const { status } = await createFailedImport(await createTestClinic());

    expect(status).toBe('failed');
  });

  it('can be started again', async () => {
    const clinic = await createTestClinic();

    const { status } = await finishImport(
      clinic,
      await createFailedImport(clinic),
    );

    expect(status).toBe('completed');
  });
});

it('does not run for an organisation that was deleted after the start', async () => {
  const clinic = await createTestClinic();
  const listImport = await startTestImport(clinic);
  await deleteOrganisation(clinic);

  await runJob('runImport', await getRun(listImport));

  await readBody(postRestore(clinic));
  expect(await listItems(clinic, '/patients')).toEqual([]);
});
