import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createIssuedInvoice } from '../../support/clinicRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic({ phone: '١٩١٢٣' });
});

it('keeps a hotline through an edit of another field', async () => {
  const response = await clinic.patch('', { city: 'Giza' });

  expect(response.body.phone).toBe('19123');
});

it('ignores an invisible character in a pasted hotline', async () => {
  const response = await clinic.patch('', { phone: '\ufe0f16000' });

  expect(response.body.phone).toBe('16000');
});

it('renders an invoice with a hotline in its letterhead', async () => {
  const { id } = await createIssuedInvoice(clinic);

  const response = await clinic.get(`/invoices/${id}/pdf`, { locale: 'en' });

  expect(response.status).toBe(200);
});

it("rejects a hotline as a patient's phone", async () => {
  const response = await clinic.post('/patients', {
    name: 'Mona Hassan',
    phone: '19123',
  });

  expect(response.body.errors).toEqual([
    { field: 'phone', code: 'invalid_phone' },
  ]);
});
