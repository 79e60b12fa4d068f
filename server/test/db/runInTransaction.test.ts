import { describe, expect, it, vi } from 'vitest';
import { deleteOrganisation } from '../../src/lifecycle/deletion/organisationDeletion.service.js';
import { erasePatient } from '../../src/lifecycle/patientDeletion/patientDeletion.service.js';
import { createTestClinic } from '../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../support/clinicRecords.js';
import { waitForLockWaits } from '../support/deletion.js';
import { runTestTransaction } from '../support/notifications.js';
import {
  createTestGroupBuy,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  postClose,
  postOrder,
} from '../support/storeRecords.js';

const RAISE_DEADLOCK = 'DO $$ BEGIN RAISE deadlock_detected; END $$';

function lockRow({ db }, table, { id }, option = '') {
  return db.query(`SELECT FROM ${table} WHERE id = $1 FOR UPDATE ${option}`, [
    id,
  ]);
}

describe('a deadlocked transaction', () => {
  it('commits on a retry', async () => {
    const clinic = await createTestClinic();
    const [first, second] = await sendConcurrently(2, () =>
      createTestPatient(clinic),
    );
    const lockedIds = new Set();
    const lockInOrder = (patient, nextPatient) =>
      runTestTransaction(async transaction => {
        await lockRow(transaction, 'patients', patient);
        lockedIds.add(patient.id);
        await vi.waitUntil(() => lockedIds.size === 2, { timeout: 20_000 });
        await lockRow(transaction, 'patients', nextPatient);
        return 'committed';
      });

    const results = await Promise.all([
      lockInOrder(first, second),
      lockInOrder(second, first),
    ]);

    expect(results).toEqual(['committed', 'committed']);
  });

  it('fails after three retries', async () => {
    const work = vi.fn(({ db }) => db.query(RAISE_DEADLOCK));

    await expect(runTestTransaction(work)).rejects.toMatchObject({
      code: '40P01',
    });

    expect(work).toHaveBeenCalledTimes(4);
  });

  it('discards the afterCommit callbacks of the failed attempt', async () => {
    const callback = vi.fn(async () => undefined);
    const statements = [RAISE_DEADLOCK, 'SELECT'];

    await runTestTransaction(transaction => {
      transaction.afterCommit(callback);
      return transaction.db.query(statements.shift());
    });

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

describe('an onRollback callback', () => {
  it.each([
    ['runs when the work fails', 'SELECT 1 / 0', 1],
    ['does not run when the work succeeds', 'SELECT', 0],
  ])('%s', async (_title, statement, expectedCallCount) => {
    const callback = vi.fn(async () => undefined);

    await Promise.allSettled([
      runTestTransaction(transaction => {
        transaction.onRollback(callback);
        return transaction.db.query(statement);
      }),
    ]);

    expect(callback).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('while a long transaction locks a product', () => {
  // More than the connections of the pool.
  const CLINIC_COUNT = 20;

  it("serves another clinic's write while orders wait, and then the orders", async () => {
    const product = await createTestProduct(await createTestStore());
    const clinics = await sendConcurrently(CLINIC_COUNT, () =>
      createTestClinic(),
    );
    const otherClinic = await createTestClinic();

    const orders = await runTestTransaction(async transaction => {
      await lockRow(transaction, 'products', product);
      const pendingOrders = clinics.map(clinic =>
        postOrder(clinic, [product, 1]),
      );
      await waitForLockWaits(3);
      await createTestPatient(otherClinic);
      return pendingOrders;
    });

    expect(countStatuses(await Promise.all(orders))).toEqual({
      201: CLINIC_COUNT,
    });
  });

  it('returns 429 for an order after the lock timeout', async () => {
    const product = await createTestProduct(await createTestStore());
    const clinic = await createTestClinic();

    const response = await runTestTransaction(async transaction => {
      await lockRow(transaction, 'products', product);
      return postOrder(clinic, [product, 1]);
    });

    expect(response.body).toMatchObject({ status: 429, code: 'busy' });
  });
});

// NOWAIT fails the test if the waiting request has taken the later lock first.
describe('the lock order', () => {
  it('returns 404 for a move that waited for the deletion of its patient', async () => {
    const clinic = await createTestClinic();
    const organisation = await readBody(clinic.get(''));
    const patient = await createTestPatient(clinic);
    const appointment = await createTestAppointment(clinic, {
      patientId: patient.id,
    });

    const [move] = await runTestTransaction(async transaction => {
      await lockRow(transaction, 'patients', patient);
      const request = clinic.patch(`/appointments/${appointment.id}`, {
        start: getCairoInstant('11:00'),
      });
      await waitForLockWaits();
      await lockRow(transaction, 'appointments', appointment, 'NOWAIT');
      await erasePatient(
        { ...transaction, organisation, userId: clinic.user.id, role: 'owner' },
        patient.id,
      );
      return [request];
    });

    expect((await move).status).toBe(404);
  });

  it('closes a group buy after waiting for the deletion of a joined clinic', async () => {
    const store = await createTestStore();
    const clinic = await createTestClinic();
    const groupBuy = await createTestGroupBuy(
      store,
      await createTestProduct(store),
    );
    await joinGroupBuy(clinic, groupBuy, groupBuy.minQty);

    const [closing] = await runTestTransaction(async transaction => {
      await lockRow(transaction, 'organisations', clinic);
      const request = postClose(store, groupBuy);
      await waitForLockWaits();
      await lockRow(transaction, 'group_buys', groupBuy, 'NOWAIT');
      await deleteOrganisation(
        { ...transaction, userId: clinic.user.id },
        clinic.id,
        { isWithAccount: false },
      );
      return [request];
    });

    expect((await closing).body).toMatchObject({
      status: 'closed',
      clinicCount: 0,
    });
  });
});
