import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  deleteOrganisation,
  runErasureJobs,
  waitForLockWaits,
} from '../../support/deletion.js';
import {
  createTestLabCase,
  createTestPartner,
  moveLabCase,
} from '../../support/labCases.js';
import { runTestTransaction } from '../../support/notifications.js';
import {
  createAccountPayment,
  createDeliveredCase,
  postPaymentAnswer,
  setCasePrice,
} from '../../support/partnerAccounts.js';
import { queryDatabase } from '../../support/server.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

function listAccountRows(party) {
  return queryDatabase(
    'SELECT id, clinic_id AS "clinicId", external_provider_name AS name FROM partner_accounts WHERE $1 IN (clinic_id, provider_org_id) ORDER BY id',
    [party.id],
  );
}

/** Blocks the operation at the first row, and returns whether it has left the second unlocked. Each row is `[table, id]`. */
async function isLockedInOrder(
  startOperation,
  [firstTable, firstId],
  [secondTable, secondId],
) {
  // A case write takes only a key share lock on its patient, which a deletion's FOR UPDATE blocks.
  const lockMode = firstTable === 'patients' ? 'UPDATE' : 'NO KEY UPDATE';
  let operation;
  const unlockedRows = await runTestTransaction(async ({ db }) => {
    await db.query(`SELECT FROM ${firstTable} WHERE id = $1 FOR ${lockMode}`, [
      firstId,
    ]);
    operation = startOperation();
    await waitForLockWaits();
    return queryDatabase(
      `SELECT FROM ${secondTable} WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED`,
      [secondId],
    );
  });
  await operation;
  return unlockedRows.length === 1;
}

describe('delivering the cases of two clinics at once', () => {
  let cases;
  let accounts;

  beforeEach(async () => {
    cases = [
      await createTestLabCase(clinic, lab),
      await createTestLabCase(await createTestClinic(), lab),
    ].sort((first, second) => first.id.localeCompare(second.id));
    for (const labCase of cases) {
      await setCasePrice(lab, labCase, '1200');
      await moveLabCase(lab, labCase, 'ready');
    }
    accounts = await listAccountRows(lab);
  });

  function deliverCases(orderedCases = cases) {
    return readBody(
      lab.post('/lab-case-moves', {
        status: 'delivered',
        cases: orderedCases.map(({ id }) => ({ id })),
      }),
    );
  }

  it('locks every patient before any case', async () => {
    expect(
      await isLockedInOrder(
        deliverCases,
        ['patients', cases[1].patientId],
        ['lab_cases', cases[0].id],
      ),
    ).toBe(true);
  });

  it('locks every case before any account', async () => {
    const account = accounts.find(
      ({ clinicId }) => clinicId === cases[0].clinicId,
    );

    expect(
      await isLockedInOrder(
        deliverCases,
        ['lab_cases', cases[1].id],
        ['partner_accounts', account.id],
      ),
    ).toBe(true);
  });

  it('locks the accounts in id order', async () => {
    const reversedCases = accounts
      .toReversed()
      .map(account =>
        cases.find(({ clinicId }) => clinicId === account.clinicId),
      );

    expect(
      await isLockedInOrder(
        () => deliverCases(reversedCases),
        ['partner_accounts', accounts[0].id],
        ['partner_accounts', accounts[1].id],
      ),
    ).toBe(true);
  });
});

it("locks two external labs' accounts in id order to move a charge between them", async () => {
  const cases = [
    await createDeliveredCase(clinic, undefined, '900', {
      externalProviderName: 'El Amal Lab',
    }),
    await createDeliveredCase(clinic, undefined, '900', {
      externalProviderName: 'El Nour Lab',
    }),
  ];
  const [firstAccount, secondAccount] = await listAccountRows(clinic);
  const { id } = cases.find(
    ({ providerName }) => providerName === secondAccount.name,
  );

  expect(
    await isLockedInOrder(
      () =>
        readBody(
          clinic.patch(`/lab-cases/${id}`, {
            externalProviderName: firstAccount.name,
          }),
        ),
      ['partner_accounts', firstAccount.id],
      ['partner_accounts', secondAccount.id],
    ),
  ).toBe(true);
});

it('locks no account before the cases when it erases a clinic that disputed a payment', async () => {
  const labCase = await createDeliveredCase(clinic, lab, '3000');
  const payment = await createAccountPayment(lab, clinic);
  await readBody(
    postPaymentAnswer(clinic, lab, payment, 'dispute', {
      reason: 'We sent 1,500',
    }),
  );
  await deleteOrganisation(clinic);
  const [account] = await listAccountRows(lab);

  expect(
    await isLockedInOrder(
      runErasureJobs,
      ['lab_cases', labCase.id],
      ['partner_accounts', account.id],
    ),
  ).toBe(true);
});
