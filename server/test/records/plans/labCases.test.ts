import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createExternalLabCase } from '../../support/labCases.js';
import { createTestPlanItem } from '../../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
  listItems,
} from '../../support/patientView.js';
import { queryDatabase } from '../../support/server.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  const item = await createTestPlanItem(clinic, patient);
  const labCase = await createExternalLabCase(clinic, {
    patientId: patient.id,
  });
  await queryDatabase('UPDATE lab_cases SET plan_item_id = $1 WHERE id = $2', [
    item.id,
    labCase.id,
  ]);
});

it("returns the status of an item's case in place of the action that sends it", async () => {
  const [item] = await listItems(clinic, `/patients/${patient.id}/plan-items`);

  expect(item.labCase.status).toBe('received');
  expect(item.allowedActions).not.toContain('sendToLab');
});

it('hides the case from a linked account', async () => {
  const user = await linkOwnAccount(clinic, patient);

  expect(
    await listItems(user, `/me/patient-links/${user.link.id}/plan-items`),
  ).toMatchObject([{ labCase: null }]);
});
