import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { FairQueue } from '../../src/queues/FairQueue.js';

const BUSY = { status: 429, code: 'busy' };

function createQueue(limits = {}) {
  return new FairQueue({
    running: { total: 1, perTenant: 1 },
    waiting: { total: 3, perTenant: 2 },
    waitTimeoutMs: 60_000,
    ...limits,
  });
}

/** Requests a slot for each tenant id, and returns the list to which granted slots are appended. */
async function requestSlots(queue, tenantIds) {
  const slots = [];
  for (const tenantId of tenantIds) {
    queue.acquireSlot(tenantId).then(
      releaseSlot => slots.push({ tenantId, releaseSlot }),
      () => undefined,
    );
  }
  await setImmediate();
  return slots;
}

function listTenantIds(slots) {
  return slots.map(slot => slot.tenantId);
}

it("keeps the slots beyond a tenant's share for other tenants", async () => {
  const queue = createQueue({ running: { total: 2, perTenant: 1 } });

  const slots = await requestSlots(queue, ['a', 'a', 'b', 'c']);

  expect(listTenantIds(slots)).toEqual(['a', 'b']);
});

it('gives a released slot to another tenant first', async () => {
  const slots = await requestSlots(createQueue(), ['a', 'a', 'a', 'b']);

  for (const index of [0, 1, 2]) {
    slots[index].releaseSlot();
    await setImmediate();
  }

  expect(listTenantIds(slots)).toEqual(['a', 'b', 'a', 'a']);
});

it.each([
  ["the tenant's", ['a', 'a', 'a']],
  ['the total', ['b', 'c', 'd', 'e']],
])('rejects a task beyond %s waiting limit', async (_title, tenantIds) => {
  const queue = createQueue();
  await requestSlots(queue, tenantIds);

  await expect(queue.acquireSlot('a')).rejects.toMatchObject(BUSY);
});

it('rejects a task that waits longer than waitTimeoutMs', async () => {
  const queue = createQueue({ waitTimeoutMs: 10 });
  await queue.acquireSlot('a');

  await expect(queue.acquireSlot('b')).rejects.toMatchObject(BUSY);
});

it('rejects a task whose signal is already aborted', async () => {
  await expect(
    createQueue().acquireSlot('a', AbortSignal.abort()),
  ).rejects.toMatchObject({ name: 'AbortError' });
});

it('skips a task that was cancelled while it waited', async () => {
  const queue = createQueue();
  const releaseSlot = await queue.acquireSlot('a');
  await expect(
    queue.acquireSlot('b', AbortSignal.timeout(1)),
  ).rejects.toThrow();
  const slots = await requestSlots(queue, ['c']);

  releaseSlot();

  await expect.poll(() => listTenantIds(slots)).toEqual(['c']);
});
