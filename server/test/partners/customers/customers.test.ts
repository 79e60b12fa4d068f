import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createCustomerCase,
  createTestCustomer,
  postCustomer,
  postCustomerCase,
} from '../../support/customers.js';
import {
  deleteOrganisation,
  listTablesContaining,
  runErasureJobs,
} from '../../support/deletion.js';
import { exportTable } from '../../support/exports.js';
import {
  createTestCasePrice,
  createTestLabCase,
  createTestPartner,
  listLabCaseIds,
  moveLabCase,
} from '../../support/labCases.js';
import { listItems } from '../../support/patientView.js';

let lab;
let customer;
let customerPath;

beforeEach(async () => {
  lab = await createTestPartner();
  customer = await createTestCustomer(lab);
  customerPath = `/customers/${customer.id}`;
});

describe('a customer', () => {
  it('has its phone number in E.164', () => {
    expect(customer.phone).toBe('+201005550101');
  });

  it.each([
    [{ phone: '' }, 'required'],
    [{ phone: '12' }, 'invalid_phone'],
    [{ name: 'DR HANY SAMIR' }, 'customer_exists'],
  ])('is refused with %o', async (fields, expectedCode) => {
    const response = await postCustomer(lab, fields);

    expect(response.body.errors).toMatchObject([{ code: expectedCode }]);
  });

  it('is deleted with its prices', async () => {
    await createTestCasePrice(lab, { partnerId: customer.id });

    await readBody(lab.delete(customerPath));

    expect(await listItems(lab, '/case-prices')).toEqual([]);
  });

  it('cannot be deleted once it has a case', async () => {
    await createCustomerCase(lab, customer);

    const response = await lab.delete(customerPath);

    expect(response.body.code).toBe('customer_in_use');
  });
});

describe("a customer's case", () => {
  it('names the customer, their phone number and the patient', async () => {
    expect(await createCustomerCase(lab, customer)).toMatchObject({
      clinicId: null,
      clinicName: 'Dr. Hany Samir',
      partnerPhone: '+201005550101',
      patientName: 'Yara Adel',
    });
  });

  it("gets the customer's own price", async () => {
    await createTestCasePrice(lab);
    await createTestCasePrice(lab, { partnerId: customer.id, price: '950' });

    const { price } = await createCustomerCase(lab, customer, {
      workType: 'crown',
      material: 'zirconia',
      teeth: [16],
    });

    expect(price).toBe('950.00');
  });

  it.each([
    ['customerId', { customerId: undefined }],
    ['kind', { kind: 'imaging_referral' }],
    ['patientId', { patientId: randomUUID() }],
  ])('returns 422 on %s', async (field, fields) => {
    const response = await postCustomerCase(lab, customer, fields);

    expect(response.body.errors).toMatchObject([{ field }]);
  });

  it('can be corrected by the lab after work has started', async () => {
    const labCase = await createCustomerCase(lab, customer);
    await moveLabCase(lab, labCase, 'ready');

    const edited = await readBody(
      lab.patch(`/lab-cases/${labCase.id}`, { patientName: 'Yara Ali' }),
    );

    expect(edited.patientName).toBe('Yara Ali');
  });

  it.each([
    ['ready', 204],
    ['delivered', 409],
  ])(
    'that is %s responds to deletion with %i',
    async (status, expectedStatus) => {
      const labCase = await createCustomerCase(lab, customer);
      await moveLabCase(lab, labCase, status);

      const response = await lab.delete(`/lab-cases/${labCase.id}`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each(['hany', 'yara'])('is found by "%s"', async query => {
    const { id } = await createCustomerCase(lab, customer);
    await createTestLabCase(await createTestClinic(), lab);

    expect(await listLabCaseIds(lab, { query })).toEqual([id]);
  });

  it('is exported', async () => {
    await createCustomerCase(lab, customer);

    expect(await exportTable(lab, 'lab_cases')).toMatchObject([
      { clinic_name: 'Dr. Hany Samir', patient_name: 'Yara Adel' },
    ]);
  });

  it('is erased with the lab, as is its customer', async () => {
    const erasedCustomer = await createTestCustomer(lab, {
      name: 'Dr. Wolfgang Zaki',
    });
    const labCase = await createCustomerCase(lab, erasedCustomer, {
      patientName: 'Wolfgang Adel',
    });
    await moveLabCase(lab, labCase, 'delivered');
    await deleteOrganisation(lab);

    await runErasureJobs();

    expect(await listTablesContaining('Wolfgang')).toEqual([]);
  });
});
