import { expect, it } from 'vitest';
import { cancelOrCompleteAccountDeletion } from '../../../src/lifecycle/deletion/accountDeletion.service.js';
import {
  eraseAccount,
  eraseOrganisation,
} from '../../../src/lifecycle/deletion/erasure.service.js';
import * as organisationDeletion from '../../../src/lifecycle/deletion/organisationDeletion.service.js';
import { insertMembership } from '../../../src/accounts/organisations/memberships.repository.js';
import { lockUserByDestination } from '../../../src/accounts/users/users.repository.js';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  COMPLETION_TIME,
  deleteAccount,
  deleteOrganisation,
  LAST_UNDO_TIME,
  postRestore,
  runBlockingTransaction,
  runErasureJobs,
  signInAgain,
} from '../../support/deletion.js';
import { clock } from '../../support/server.js';
import {
  createTestProduct,
  createTestStore,
  postOrder,
} from '../../support/storeRecords.js';

function deleteInBlockingTransaction({ id, user }, startBlockedOperation) {
  return runBlockingTransaction(
    transaction =>
      organisationDeletion.deleteOrganisation(
        { ...transaction, userId: user.id },
        id,
        { isWithAccount: false },
      ),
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
