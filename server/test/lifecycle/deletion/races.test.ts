import { beforeEach, describe, expect, it } from 'vitest';
import {
  notifyMembers,
  notifyUsers,
} from '../../../src/accounts/notifications/notifications.service.js';
import { insertMembership } from '../../../src/accounts/organisations/memberships.repository.js';
import { lockUserByDestination } from '../../../src/accounts/users/users.repository.js';
import { cancelOrCompleteAccountDeletion } from '../../../src/lifecycle/deletion/accountDeletion.service.js';
import {
  eraseAccount,
  eraseOrganisation,
} from '../../../src/lifecycle/deletion/erasure.service.js';
import * as organisationDeletion from '../../../src/lifecycle/deletion/organisationDeletion.service.js';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
} from '../../support/clinicRecords.js';
import {
  COMPLETION_TIME,
  deleteAccount,
  deleteOrganisation,
  LAST_UNDO_TIME,
  listTablesContaining,
  postRestore,
  runBlockingTransaction,
  runErasureJobs,
  signInAgain,
} from '../../support/deletion.js';
import {
  buildNotification,
  listNotifications,
  runTestTransaction,
  sendTestNotification,
} from '../../support/notifications.js';
import { clock } from '../../support/server.js';
import {
  createTestProduct,
  createTestStore,
  postOrder,
} from '../../support/storeRecords.js';

function deleteInTransaction(transaction, { id, user }) {
  return organisationDeletion.deleteOrganisation(
    { ...transaction, userId: user.id },
    id,
    { isWithAccount: false },
  );
}

function deleteInBlockingTransaction(owner, startBlockedOperation) {
  return runBlockingTransaction(
    transaction => deleteInTransaction(transaction, owner),
    startBlockedOperation,
  );
}

it('keeps an account and its clinic when a sign-in commits after the job has listed them', async () => {
  const { id, user } = await createTestClinic();
  await deleteAccount(user);
  clock.setTime(LAST_UNDO_TIME);

  await runBlockingTransaction(
    async transaction =>
      cancelOrCompleteAccountDeletion(
        transaction,
        await lockUserByDestination(transaction.db, user.destination),
      ),
    runErasureJobs,
  );

  expect((await signInAgain(user)).user).toMatchObject({
    id: user.id,
    memberships: [{ orgId: id }],
  });
});

it('keeps an organisation whose restore commits after the job has listed it', async () => {
  const clinic = await createTestClinic();
  const patient = await createTestPatient(clinic);
  await deleteOrganisation(clinic);
  clock.setTime(LAST_UNDO_TIME);

  await runBlockingTransaction(
    transaction =>
      organisationDeletion.restoreOrganisation(
        { ...transaction, userId: clinic.user.id },
        clinic.id,
      ),
    runErasureJobs,
  );

  expect((await clinic.get(`/patients/${patient.id}`)).status).toBe(200);
});

it('gives a new account to a sign-in that waited for the erasure', async () => {
  const user = await signInUser();
  await deleteAccount(user);
  clock.setTime(COMPLETION_TIME);

  const result = await runBlockingTransaction(
    transaction => eraseAccount(transaction, user.id),
    () => signInAgain(user),
  );

  expect(result.user.id).not.toBe(user.id);
});

it('refuses a restore that waited for the erasure', async () => {
  const clinic = await createTestClinic();
  await deleteOrganisation(clinic);

  const response = await runBlockingTransaction(
    transaction =>
      eraseOrganisation(
        { ...transaction, now: new Date(COMPLETION_TIME) },
        clinic.id,
      ),
    () => postRestore(clinic),
  );

  expect(response.status).toBe(404);
});

it('refuses an order that waited for the deletion of its store', async () => {
  const clinic = await createTestClinic();
  const store = await createTestStore();
  const product = await createTestProduct(store);

  const response = await deleteInBlockingTransaction(store, () =>
    postOrder(clinic, [product, 1]),
  );

  expect(response.status).toBe(409);
});

it('refuses to publish an organisation that was deleted during the request', async () => {
  const clinic = await createTestClinic();

  const response = await deleteInBlockingTransaction(clinic, () =>
    clinic.patch('', { published: true }),
  );

  expect(response.status).toBe(404);
});

it('hides a membership that commits during the deletion', async () => {
  const clinic = await createTestClinic();
  const user = await signInUser();
  const membership = {
    organisationId: clinic.id,
    userId: user.id,
    role: 'staff',
    treatsPatients: false,
  };

  await runBlockingTransaction(
    ({ db }) => insertMembership(db, membership),
    () => deleteOrganisation(clinic),
  );

  expect((await readBody(user.get('/me'))).memberships).toEqual([]);
});

function notifyClinic(context, clinic) {
  return notifyMembers(context, clinic.id, 'records.read', buildNotification());
}

it("deletes a member's notification that commits during the deletion", async () => {
  const clinic = await createTestClinic();

  await runBlockingTransaction(
    transaction => notifyClinic(transaction, clinic),
    () => deleteOrganisation(clinic),
  );

  expect(await listNotifications(clinic.user)).toEqual([]);
});

it('notifies no member while the deletion is uncommitted', async () => {
  const clinic = await createTestClinic();

  await runTestTransaction(async transaction => {
    await deleteInTransaction(transaction, clinic);
    await runTestTransaction(context => notifyClinic(context, clinic));
  });

  expect(await listNotifications(clinic.user)).toEqual([]);
});

it('refuses to restore a cancelled appointment after waiting for the deletion of its clinic', async () => {
  const clinic = await createTestClinic();
  const path = `/appointments/${(await createTestAppointment(clinic)).id}`;
  await readBody(clinic.patch(path, { status: 'cancelled' }));

  const response = await deleteInBlockingTransaction(clinic, () =>
    clinic.patch(path, { status: 'confirmed' }),
  );

  expect(response.status).toBe(409);
});

describe('a notification that is concurrent with the erasure of its user', () => {
  let user;

  beforeEach(async () => {
    user = await signInUser();
    await deleteAccount(user);
    clock.setTime(COMPLETION_TIME);
  });

  it('is erased when its transaction commits first', async () => {
    await runBlockingTransaction(
      transaction => notifyUsers(transaction, [user.id], buildNotification()),
      () => runTestTransaction(context => eraseAccount(context, user.id)),
    );

    expect(await listTablesContaining(user.id)).toEqual(['users']);
  });

  it('is not inserted when the erasure commits first', async () => {
    await runBlockingTransaction(
      transaction => eraseAccount(transaction, user.id),
      () => sendTestNotification(user),
    );

    expect(await listTablesContaining(user.id)).toEqual(['users']);
  });
});
