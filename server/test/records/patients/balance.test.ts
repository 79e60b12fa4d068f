import { expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  createIssuedInvoice,
  createTestPayment,
} from '../../support/clinicRecords.js';

it.each([
  ['frontdesk', '200.00'],
  ['dentist', null],
  ['staff', null],
])('gives the role %s the balance %s', async (role, expectedBalance) => {
  const clinic = await createTestClinic();
  const invoice = await createIssuedInvoice(clinic, { total: '300' });
  await createTestPayment(clinic, invoice, { amount: '100' });
  const member = await addTestMember(clinic, role);

  const response = await member.get(`/patients/${invoice.patientId}`);

  expect(response.body.balance).toBe(expectedBalance);
});
