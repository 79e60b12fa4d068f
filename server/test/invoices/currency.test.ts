import { expect, it } from 'vitest';
import { createInvoice } from '../../src/modules/invoices/invoices.service.js';
import { createTestClinic } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import { createTestPatient } from '../support/clinicRecords.js';
import { runTestTransaction } from '../support/notifications.js';

it('rejects an invoice whose request read the currency before it changed', async () => {
  const clinic = await createTestClinic();
  const patient = await createTestPatient(clinic);
  const organisation = await readBody(clinic.get(''));
  await readBody(clinic.patch('', { currency: 'KWD' }));

  const creation = runTestTransaction(context =>
    createInvoice(
      { ...context, organisation },
      {
        patientId: patient.id,
        lines: [{ description: 'Filling', qty: 1, unitPrice: '300' }],
      },
    ),
  );

  await expect(creation).rejects.toMatchObject({
    constraint: 'invoices_clinic_id_currency_fkey',
  });
});
