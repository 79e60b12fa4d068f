import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishChange } from '../../src/changes/publishChange.js';
import { createTestClinic } from '../support/accounts.js';
import { getChangeCursor, readChangeBatch } from '../support/changes.js';
import { readBody, sendConcurrently } from '../support/client.js';
import { createTestPatient } from '../support/clinicRecords.js';
import { runTestTransaction, startLongPoll } from '../support/notifications.js';
import { clock, queryDatabase, runJob } from '../support/server.js';

let clinic;
let changeCursor;

beforeEach(async () => {
  clinic = await createTestClinic();
  changeCursor = await getChangeCursor(clinic.user);
});

function publishTestChange(context, resource, recordId = undefined) {
  return publishChange(context, {
    resources: [resource],
    organisationId: clinic.id,
    recordId,
  });
}

it('completes a pending poll when a write commits', async () => {
  const poll = await startLongPoll(clinic.user, { changeCursor });

  const patient = await createTestPatient(clinic);

  expect(await readBody(poll.response)).toMatchObject({
    changes: [{ resource: 'patients', ids: [patient.id] }],
  });
});

it('reports a change once', async () => {
  await createTestPatient(clinic);
  const { nextChangeCursor } = await readChangeBatch(clinic.user, changeCursor);

  expect(await readChangeBatch(clinic.user, nextChangeCursor)).toMatchObject({
    changes: [],
    needsRefetch: false,
  });
});

it('reports a change that commits after a later one was read', async () => {
  const { nextChangeCursor } = await runTestTransaction(async context => {
    await publishTestChange(context, 'expenses');
    await createTestPatient(clinic);
    return readChangeBatch(clinic.user, changeCursor);
  });

  const { changes } = await readChangeBatch(clinic.user, nextChangeCursor);

  expect(changes).toEqual([{ resource: 'expenses', ids: null }]);
});

it('reports a change whose instance ended before it sent the push', async () => {
  await runTestTransaction(context => publishTestChange(context, 'expenses'), {
    pushGateway: { send: async () => undefined },
  });

  const { changes } = await readChangeBatch(clinic.user, changeCursor);

  expect(changes).toEqual([{ resource: 'expenses', ids: null }]);
});

it('reports no change for a write that fails', async () => {
  await clinic.patch(`/patients/${randomUUID()}`, { name: 'Omar Saleh' });

  expect(await readChangeBatch(clinic.user, changeCursor)).toMatchObject({
    changes: [],
  });
});

it('coalesces the changes of one resource', async () => {
  await sendConcurrently(20, () => createTestPatient(clinic));

  const { changes } = await readChangeBatch(clinic.user, changeCursor);

  expect(changes.map(({ resource, ids }) => [resource, ids.length])).toEqual([
    ['patients', 20],
  ]);
});

describe('needsRefetch', () => {
  it('is set without a cursor', async () => {
    expect(await readChangeBatch(clinic.user, undefined)).toMatchObject({
      needsRefetch: true,
    });
  });

  it('is set for a cursor that is over an hour old', async () => {
    clock.advanceTime({ minutes: 61 });

    expect(await readChangeBatch(clinic.user, changeCursor)).toMatchObject({
      needsRefetch: true,
    });
  });

  it('is set for a cursor that is ahead of the database', async () => {
    const cursor = `${clock.now().getTime()}_999999999999:999999999999:`;

    expect(await readChangeBatch(clinic.user, cursor)).toMatchObject({
      needsRefetch: true,
    });
  });

  it('is set after more than 1,000 changes', async () => {
    await runTestTransaction(async context => {
      for (let index = 0; index <= 1000; index += 1) {
        await publishTestChange(context, 'expenses', randomUUID());
      }
    });

    expect(await readChangeBatch(clinic.user, changeCursor)).toMatchObject({
      changes: [],
      needsRefetch: true,
    });
  });
});

it('deletes the changes after three hours', async () => {
  clock.advanceTime({ hours: 4 });

  await runJob('deleteExpiredRecords');

  expect(
    await queryDatabase('SELECT FROM changes WHERE recipient_id = $1', [
      clinic.id,
    ]),
  ).toEqual([]);
});

it.each(['abc', '1_9:5:', '1_5:9:9', '1_5:9:7,6', '1_0:9:'])(
  'returns 422 for the changeCursor %s',
  async cursor => {
    const response = await clinic.user.get('/notifications', {
      changeCursor: cursor,
    });

    expect(response.status).toBe(422);
  },
);
