import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createMemberClient, signInUser } from '../support/accounts.js';
import {
  getAccountBalance,
  listAccounts,
  setCasePrice,
} from '../support/partnerAccounts.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

await createReleasedDatabase();
const [labCase] = await queryDatabase(
  "UPDATE lab_cases SET status = 'delivered', delivered_at = created_at RETURNING id, clinic_id, provider_org_id",
);
await queryDatabase(`
  INSERT INTO lab_cases (clinic_id, external_provider_name, patient_id, kind, number, teeth, instructions, due_date, currency, fraction_digits, created_at)
  SELECT clinic_id, name, patient_id, kind, case_number, teeth, instructions, due_date, currency, fraction_digits, created_at
  FROM lab_cases, unnest(ARRAY['El Amal Lab', 'EL AMAL LAB', 'elamal lab']) WITH ORDINALITY spellings (name, case_number)`);
await migrateDatabase(databaseUrl);
const owner = await signInUser({ destination: '+201000000001' });
const clinic = createMemberClient(labCase.clinic_id, owner);
const lab = createMemberClient(labCase.provider_org_id, owner);

it('opens an empty account for the parties of each case and order', async () => {
  expect(await listAccounts(clinic)).toMatchObject([
    { partnerType: 'lab', balance: '0.00' },
    {
      partnerType: 'external_provider',
      partnerName: 'El Amal Lab',
      balance: '0.00',
    },
    { partnerType: 'store', balance: '0.000' },
  ]);
});

it('does not charge a new price of a case that was delivered before the upgrade', async () => {
  await setCasePrice(lab, labCase, '1500');

  expect(await getAccountBalance(clinic, lab)).toBe('0.00');
});
