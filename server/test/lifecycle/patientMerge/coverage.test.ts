import { expect, it, vi } from 'vitest';
import { DOMAIN_MANIFESTS } from '../../../src/lifecycle/domainManifests.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { runTestTransaction } from '../../support/notifications.js';
import { queryDatabase } from '../../support/server.js';

const EXEMPT_TABLES = DOMAIN_MANIFESTS.flatMap(manifest =>
  Object.keys(manifest.mergeExemptions ?? {}),
);

/** Lists the columns that are named like a patient id or refer to `patients.id`. */
function listPatientColumns() {
  return queryDatabase(`
    SELECT relname AS table, attname AS column
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND (
      attname ~ 'patient_ids?$' OR EXISTS (
        SELECT FROM pg_constraint
        WHERE conrelid = attrelid AND confrelid = 'patients'::regclass
          AND conkey[array_position(confkey, 1::smallint)] = attnum
      )
    )`);
}

/** Returns the text of each statement that the domains run in a merge. */
async function listMergeStatements() {
  const clinic = await createTestClinic();
  const organisation = await readBody(clinic.get(''));
  const merge = {
    patientId: (await createTestPatient(clinic)).id,
    duplicateId: (await createTestPatient(clinic)).id,
  };
  return runTestTransaction(async transaction => {
    const querySpy = vi.spyOn(transaction.db, 'query');
    const context = { ...transaction, organisation, userId: clinic.user.id };
    for (const manifest of DOMAIN_MANIFESTS) {
      await manifest.mergePatients?.(context, merge);
    }
    const statements = querySpy.mock.calls.map(
      ([query]) => (query as { text: string }).text,
    );
    querySpy.mockRestore();
    return statements;
  });
}

it('writes each column with a patient id, unless a manifest exempts its table', async () => {
  const statements = await listMergeStatements();

  const missedTables = (await listPatientColumns())
    .filter(({ table, column }) => {
      const write = new RegExp(
        `(UPDATE|INSERT INTO|DELETE FROM) ${table}\\b.*\\b${column}\\b`,
        's',
      );
      return !statements.some(statement => write.test(statement));
    })
    .map(({ table }) => table);

  expect(missedTables.sort()).toEqual(EXEMPT_TABLES.toSorted());
});
