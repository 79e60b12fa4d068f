import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createTestImport, PATIENT_LIST } from '../../support/imports.js';
import { buildWorkbook } from '../../support/parser.js';
import { listItems } from '../../support/patientView.js';

it('shows the first rows, the counts and the problems', async () => {
  const { preview } = await createTestImport(
    await createTestClinic(),
    PATIENT_LIST,
  );

  expect(preview).toMatchObject({
    layout: { mapping: { name: 0, phone: 1 } },
    newCount: 2,
    existingCount: 0,
    problemRowCount: 1,
    firstRows: [
      { values: { phone: '+201001234567' } },
      { values: { phone: null } },
    ],
    firstProblems: [
      { rowNumber: 3, columnName: 'Phone', code: 'invalid_phone' },
    ],
  });
});

it('saves nothing', async () => {
  const clinic = await createTestClinic();

  await createTestImport(clinic, PATIENT_LIST);

  expect(await listItems(clinic, '/patients')).toEqual([]);
});

it('recognises a workbook by its content', async () => {
  const workbook = await buildWorkbook({
    Patients: [['Name'], ['Mona Hassan']],
  });

  const { preview } = await createTestImport(
    await createTestClinic(),
    workbook,
  );

  expect(preview.newCount).toBe(1);
});

it('returns 422 for a mapping to a column that the file lacks', async () => {
  const clinic = await createTestClinic();
  const { id } = await createTestImport(clinic, PATIENT_LIST);

  const response = await clinic.patch(`/imports/${id}`, {
    mapping: { name: 2 },
  });

  expect(response.body.errors).toEqual([
    { field: 'mapping.name', code: 'invalid' },
  ]);
});
