import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createAcceptedEstimate,
  createTestConsent,
  createTestFinding,
} from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import {
  filterStoredFileIds,
  listOwnedFileIds,
  listTablesContaining,
} from '../../support/deletion.js';
import { downloadExport, readTable } from '../../support/exports.js';
import { createTestPlanItem } from '../../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
} from '../../support/patientView.js';

let clinic;
let patient;
let fileId;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  await createTestFinding(clinic, patient, { surfaces: ['M', 'O'] });
  const item = await createTestPlanItem(clinic, patient, {
    procedure: `Procedure of ${patient.id}`,
  });
  await createAcceptedEstimate(clinic, [item], { discount: '50' });
  await createTestConsent(clinic, patient);
  [fileId] = await listOwnedFileIds(clinic.id);
});

it.each([
  ['the clinic', () => clinic],
  ['a linked account', () => linkOwnAccount(clinic, patient)],
])(
  'exports findings, estimates and consents to %s',
  async (_title, getClient) => {
    const archive = await downloadExport(await getClient());

    expect(readTable(archive, 'tooth_findings')).toMatchObject([
      { tooth: '36', surfaces: 'MO' },
    ]);
    expect(readTable(archive, 'estimates')).toMatchObject([
      { total: '450.00' },
    ]);
    expect(readTable(archive, 'estimate_lines')).toMatchObject([
      { price: '500.00' },
    ]);
    expect(readTable(archive, 'consents')).toMatchObject([
      { signer_name: 'Hoda Kamel' },
    ]);
    expect(Object.keys(archive)).toContain(`files/${fileId}/consent.pdf`);
  },
);

it('erases findings, estimates and consents with the patient', async () => {
  const tableNames = [
    'tooth_findings',
    'estimates',
    'estimate_lines',
    'consents',
  ];
  expect(await listTablesContaining(patient.id)).toEqual(
    expect.arrayContaining(tableNames),
  );

  await readBody(clinic.delete(`/patients/${patient.id}`));

  const remainingNames = await listTablesContaining(patient.id);
  expect(tableNames.filter(name => remainingNames.includes(name))).toEqual([]);
});

it("erases a consent's PDF with the patient", async () => {
  await readBody(clinic.delete(`/patients/${patient.id}`));

  expect(await filterStoredFileIds([fileId])).toEqual([]);
});
