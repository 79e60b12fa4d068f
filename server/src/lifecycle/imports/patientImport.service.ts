import { randomUUID } from 'node:crypto';
import {
  issueFirstInvoices,
  issueOpeningInvoices,
} from '../../billing/index.js';
import {
  addImportedValues,
  createImportedPatients,
  lockPatients,
} from '../../records/index.js';
import { sumAmounts } from '../../shared/money.js';
import { mapInBatches } from './batches.js';
import { createBatchWriter } from './batchWriter.js';
import type { ImportedPatient } from './imports.schemas.js';
import type { ParsedFile } from './parser/types.js';
import type { PatientAdditions } from './patientAdditions.js';
import { matchPatients } from './patientMatching.js';
import {
  listValues,
  type ImportPlan,
  type OrganisationContext,
  type SaveContext,
} from './plan.js';

type PatientUpdate = PatientAdditions & { id: string };

function listBalances(patients: PatientUpdate[]) {
  return patients.flatMap(({ id, balance }) =>
    balance ? { patientId: id, amount: balance } : [],
  );
}

async function savePatients(
  context: SaveContext,
  newPatients: ImportedPatient[],
  updates: PatientUpdate[],
): Promise<void> {
  const { organisation, locale } = context;
  const patients = await mapInBatches(newPatients, patient => ({
    id: randomUUID(),
    ...patient,
  }));
  const newBalances = listBalances(patients);
  const addedBalances = listBalances(updates);
  const writeInBatches = createBatchWriter(
    context,
    patients.length +
      updates.length +
      newBalances.length +
      addedBalances.length,
  );

  await writeInBatches(patients, batch =>
    createImportedPatients(context, batch),
  );
  await lockPatients(
    context,
    updates.map(update => update.id),
  );
  await writeInBatches(updates, batch => addImportedValues(context, batch));
  // Invoices are inserted last, because that locks the clinic's invoice counter until the commit.
  await writeInBatches(newBalances, batch =>
    issueOpeningInvoices(context, organisation, batch, locale),
  );
  await writeInBatches(addedBalances, batch =>
    issueFirstInvoices(context, batch, locale),
  );
}

export async function planPatientImport(
  context: OrganisationContext,
  file: ParsedFile<'patients'>,
): Promise<ImportPlan> {
  const { rows, additionsById } = await matchPatients(context, file);
  const updates = Array.from(additionsById, ([id, additions]) => ({
    id,
    ...additions,
  }));
  const newPatients = listValues(rows, { isNew: true });
  const balances = [...newPatients, ...updates].flatMap(
    patient => patient.balance ?? [],
  );
  const total = sumAmounts(balances).toFixed(
    context.organisation.fractionDigits,
  );
  return {
    layout: file.layout,
    rows,
    updatedCount: updates.length,
    openingBalances:
      balances.length > 0
        ? { invoiceCount: balances.length, total }
        : undefined,
    saveRows: saveContext => savePatients(saveContext, newPatients, updates),
  };
}
