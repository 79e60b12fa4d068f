import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  downloadExport,
  getAllText,
  readTable,
} from '../../support/exports.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import { patchHealthFile } from '../../support/patientRecords.js';

async function exportCase(type) {
  const clinic = await createTestClinic();
  const patient = await createTestPatient(clinic, {
    name: 'Mona Hassan',
    phone: '01001234567',
    birthDate: '1992-01-10',
    fileNumber: 'FILE-7',
  });
  await readBody(
    patchHealthFile(clinic, patient, { version: 0, allergies: ['Latex'] }),
  );
  const partner = await createTestPartner({ type });
  const kind = type === 'lab' ? 'lab_case' : 'imaging_referral';
  await createTestLabCase(clinic, partner, { kind, patientId: patient.id });
  return { patient, archive: await downloadExport(partner) };
}

it.each([
  ['lab', ''],
  ['imaging', '\t+201001234567'],
])(
  'exports to a partner of type %s the name, the age and the phone %j',
  async (type, expectedPhone) => {
    const { archive } = await exportCase(type);

    expect(readTable(archive, 'lab_cases')).toMatchObject([
      {
        patient_name: 'Mona Hassan',
        patient_age: '35',
        patient_phone: expectedPhone,
      },
    ]);
  },
);

it("holds none of the patient's id, birth date, file number or allergies", async () => {
  const { archive, patient } = await exportCase('imaging');

  expect(getAllText(archive)).not.toMatch(
    new RegExp(`${patient.id}|1992-01-10|FILE-7|Latex`),
  );
});
