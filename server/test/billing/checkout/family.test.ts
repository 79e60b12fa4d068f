import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { collectChanges } from '../../support/changes.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPayment,
} from '../../support/clinicRecords.js';
import {
  buildFamilyPayment,
  createTestDeposit,
  FAMILY_PHONE,
  getPatientAccount,
  listAmountsDue,
  postCheckout,
  readPdfText,
} from '../../support/money.js';
import {
  createLinkablePatient,
  linkOwnAccount,
} from '../../support/patientView.js';

let clinic;
let parent;
let child;
let invoices;

beforeEach(async () => {
  clinic = await createTestClinic();
  parent = await createLinkablePatient(clinic, {
    name: 'Omar Saleh',
    phone: FAMILY_PHONE,
  });
  child = await createLinkablePatient(clinic, {
    name: 'Laila Saleh',
    phone: FAMILY_PHONE,
  });
  invoices = [
    await createIssuedInvoice(clinic, { patientId: child.id, total: '600' }),
    await createIssuedInvoice(clinic, { patientId: parent.id, total: '900' }),
  ];
});

function payAsParent(amount, fields = {}) {
  return readBody(
    postCheckout(clinic, parent.id, {
      ...buildFamilyPayment(invoices, amount),
      ...fields,
    }),
  );
}

it('writes one payment for each patient and method, under one receipt number', async () => {
  const { payments } = await payAsParent('1500', {
    payments: [
      { method: 'cash', amount: '1000' },
      { method: 'card', amount: '500' },
    ],
  });

  expect(payments).toMatchObject([
    { patientId: child.id, method: 'cash', amount: '600.00', receiptNumber: 1 },
    {
      patientId: parent.id,
      method: 'card',
      amount: '500.00',
      receiptNumber: 1,
    },
    {
      patientId: parent.id,
      method: 'cash',
      amount: '400.00',
      receiptNumber: 1,
    },
  ]);
});

it('covers the earliest due first with a part payment, whoever owes it', async () => {
  await payAsParent('700');

  expect(await listAmountsDue(clinic, invoices)).toEqual(['0.00', '800.00']);
});

it('gives an excess to the patient who is checking out', async () => {
  const { account } = await payAsParent('1600');

  expect(account).toMatchObject({ patientId: parent.id, credit: '100.00' });
});

it("does not apply a deposit to a relative's due", async () => {
  await createTestDeposit(clinic, parent.id, '900');

  await payAsParent('0', { payments: [], depositAmount: '900' });

  expect(await listAmountsDue(clinic, invoices)).toEqual(['600.00', '0.00']);
});

it('returns 422 for a patient with another phone number', async () => {
  const response = await postCheckout(
    clinic,
    parent.id,
    buildFamilyPayment([await createIssuedInvoice(clinic)], '100'),
  );

  expect(response.body.errors).toEqual([
    { field: 'familyAccounts.0.patientId', code: 'invalid' },
  ]);
});

it("returns 409 when a relative's account has changed", async () => {
  const { version } = await getPatientAccount(clinic, child.id);
  await createTestPayment(clinic, invoices[0]);

  const response = await postCheckout(clinic, parent.id, {
    ...buildFamilyPayment(invoices, '1500'),
    familyAccounts: [{ patientId: child.id, version }],
  });

  expect(response.body.code).toBe('stale_version');
});

it("reports the change to the relative's linked account", async () => {
  const user = await linkOwnAccount(clinic, child);

  expect(await collectChanges(user, () => payAsParent('1500'))).toEqual({
    patientAccounts: [child.id],
    invoices: null,
  });
});

describe('concurrent checkouts of both patients by two users', () => {
  const CHECKOUT_COUNT = 10;

  async function checkOutConcurrently(fields = {}) {
    const members = [clinic, await addTestMember(clinic, 'frontdesk')];
    return sendConcurrently(CHECKOUT_COUNT, index =>
      postCheckout(members[index % 2], [parent, child][index % 2].id, {
        ...buildFamilyPayment(invoices, '1500'),
        ...fields,
      }),
    );
  }

  it('take the money once when they saw the same versions', async () => {
    const accounts = await Promise.all(
      [parent, child].map(({ id }) => getPatientAccount(clinic, id)),
    );
    const familyAccounts = accounts.map(({ patientId, version }) => ({
      patientId,
      version,
    }));

    expect(
      countStatuses(await checkOutConcurrently({ familyAccounts })),
    ).toEqual({ 201: 1, 409: CHECKOUT_COUNT - 1 });
  });

  it('do not deadlock without versions', async () => {
    expect(countStatuses(await checkOutConcurrently())).toEqual({
      201: CHECKOUT_COUNT,
    });
  });

  it('allocate each due once without versions', async () => {
    const responses = await checkOutConcurrently();

    const allocations = responses.flatMap(({ body }) =>
      body.payments.flatMap(payment => payment.allocations),
    );
    expect(allocations.map(({ amount }) => amount).sort()).toEqual([
      '600.00',
      '900.00',
    ]);
  });
});

describe('the shared receipt', () => {
  let parentPayment;
  let childPayment;

  beforeEach(async () => {
    [parentPayment, childPayment] = (await payAsParent('1500')).payments;
  });

  it('lists both patients for the clinic', async () => {
    expect(
      await readPdfText(clinic, `/payments/${parentPayment.id}/receipt`),
    ).toContain(
      'Laila Saleh Invoice 1 Cash 600.00\nOmar Saleh Invoice 2 Cash 900.00\nTotal received EGP 1,500.00',
    );
  });

  it('shows a linked patient only their own part', async () => {
    const user = await linkOwnAccount(clinic, child);
    const client = { basePath: `/me/patient-links/${user.link.id}`, user };

    expect(
      await readPdfText(client, `/payments/${childPayment.id}/receipt`),
    ).toContain(
      'Amount\nLaila Saleh Invoice 1 Cash 600.00\nTotal received EGP 600.00',
    );
  });

  it("gives a linked patient 404 for the relative's payment", async () => {
    const user = await linkOwnAccount(clinic, child);

    const response = await user.get(
      `/me/patient-links/${user.link.id}/payments/${parentPayment.id}/receipt`,
    );

    expect(response.status).toBe(404);
  });
});
