import { extractText } from 'unpdf';
import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createTestEstimate,
  createTestFinding,
  getEstimatePath,
} from '../../support/charts.js';
import { downloadDocument } from '../../support/money.js';
import { createTestPlanItem } from '../../support/patientRecords.js';
import { createLinkablePatient } from '../../support/patientView.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

async function readEstimateText(estimate) {
  const pdf = await downloadDocument(
    clinic,
    `${getEstimatePath(estimate)}/pdf`,
  );
  return (await extractText(new Uint8Array(pdf), { mergePages: true })).text;
}

it('prints phases of 3,300 and 5,800 less 10% as 8,190', async () => {
  const items = [
    await createTestPlanItem(clinic, patient, { price: '5800', phase: 2 }),
    await createTestPlanItem(clinic, patient, { price: '3300' }),
  ];
  const estimate = await createTestEstimate(clinic, items, {
    discountPercent: '10',
  });

  expect(await readEstimateText(estimate)).toContain(
    'Phase 1 3,300.00 Phase 2 5,800.00 Subtotal 9,100.00 Discount 10% -910.00 Total EGP 8,190.00',
  );
});

it('draws both dentitions when both have marks', async () => {
  await createTestFinding(clinic, patient, { tooth: 55 });
  const estimate = await createTestEstimate(clinic, [
    await createTestPlanItem(clinic, patient),
  ]);

  expect(await readEstimateText(estimate)).toMatch(
    /18 17 .*55 54 .*85 84 .*48 47/,
  );
});
