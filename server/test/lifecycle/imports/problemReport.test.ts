import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createTestImport,
  importPatients,
  PATIENT_LIST,
} from '../../support/imports.js';

it('lists the row, column and cause after the import', async () => {
  const clinic = await createTestClinic();
  const { id } = await importPatients(clinic, PATIENT_LIST);

  const { text } = await clinic.get(`/imports/${id}/problems`);

  expect(text.trim().split('\r\n')).toEqual([
    'Row,Column,Value,Problem,Result',
    '3,Phone,"\t=1+1",This is not a valid phone number.,Value left out',
  ]);
});

it('is translated into the requested language', async () => {
  const clinic = await createTestClinic();
  const { id } = await createTestImport(clinic, PATIENT_LIST);

  const { text } = await clinic.get(`/imports/${id}/problems`, {
    locale: 'ar',
  });

  expect(text).toContain('رقم الهاتف غير صحيح.');
});
