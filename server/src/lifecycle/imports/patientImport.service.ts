import { randomUUID } from 'node:crypto';
import { issueOpeningInvoices } from '../../billing/index.js';
import { createImportedPatients } from '../../records/index.js';
import { sumAmounts } from '../../shared/money.js';
import { mapInBatches } from './batches.js';
import { createBatchWriter } from './batchWriter.js';
import type { ImportedPatient } from './imports.schemas.js';
import type { ParsedFile } from './parser/types.js';
import { matchPatients } from './patientMatching.js';
import {
  listValues,
  type ImportPlan,
  type OrganisationContext,
  type SaveContext,
} from './plan.js';

async function savePatients(
  context: SaveContext,
  newPatients: ImportedPatient[],
): Promise<void> {
  const { organisation, locale } = context;
  const patients = await mapInBatches(newPatients, patient => ({
    id: randomUUID(),
    ...patient,
  }));
  const balances = patients.flatMap(({ id, balance }) =>
    balance ? { patientId: id, amount: balance } : [],
  );
  const writeInBatches = createBatchWriter(
    context,
    patients.length + balances.length,
  );

  await writeInBatches(patients, batch =>
    createImportedPatients(context, organisation.id, batch),
  );
  // Invoices are inserted last, because that locks the clinic's invoice counter until the commit.
  await writeInBatches(balances, batch =>
    issueOpeningInvoices(context, organisation, batch, locale),
  );
}

/** Existing patients are not updated, so only new ones get allergies and an opening balance. */
export async function planPatientImport(
  context: OrganisationContext,
  file: ParsedFile<'patients'>,
): Promise<ImportPlan> {
  const rows = await matchPatients(context, file);
  const newPatients = listValues(rows, { isNew: true });
  const balances = newPatients.flatMap(patient => patient.balance ?? []);
  const total = sumAmounts(balances).toFixed(
    context.organisation.fractionDigits,
  );
  return {
    layout: file.layout,
    rows,
    openingBalances:
      balances.length > 0
        ? { invoiceCount: balances.length, total }
        : undefined,
    saveRows: saveContext => savePatients(saveContext, newPatients),
  };
}
