import { getLocalDate } from '../../shared/time.js';
import { BATCH_SIZE, splitIntoBatches } from './batches.js';
import type { ImportedPatient } from './imports.schemas.js';
import {
  listNameKeys,
  listPatientIdentities,
  listSavedPatients,
} from './matching.repository.js';
import type { ParsedRow } from './parser/types.js';
import { PatientIndex } from './PatientIndex.js';
import type { OrganisationContext } from './plan.js';

export type KeyedRow = ParsedRow<'patients'> & { nameKey: string };

export async function loadPatientIndex({
  db,
  organisation,
}: OrganisationContext): Promise<PatientIndex> {
  const index = new PatientIndex();
  let afterId: string | undefined;
  do {
    const patients = await listPatientIdentities(db, organisation.id, {
      afterId,
      limit: BATCH_SIZE,
    });
    patients.forEach(patient => index.addPatient(patient));
    afterId = patients.at(-1)?.id;
  } while (afterId);
  return index;
}

export async function addNameKeys(
  { db }: OrganisationContext,
  rows: ParsedRow<'patients'>[],
): Promise<KeyedRow[]> {
  const keyedRows: KeyedRow[] = [];
  for (const batch of splitIntoBatches(rows)) {
    const names = batch.map(row => row.values?.name ?? '');
    const nameKeys = await listNameKeys(db, names);
    keyedRows.push(
      ...batch.map((row, index) => ({
        nameKey: nameKeys[index] ?? '',
        ...row,
      })),
    );
  }
  return keyedRows;
}

export async function loadPatientsById(
  { db, now, organisation }: OrganisationContext,
  ids: string[],
): Promise<Map<string, ImportedPatient>> {
  const { fractionDigits, timeZone } = organisation;
  const format = { fractionDigits, today: getLocalDate(now, timeZone) };
  const patientsById = new Map<string, ImportedPatient>();
  for (const batch of splitIntoBatches(ids)) {
    for (const { id, ...values } of await listSavedPatients(
      db,
      batch,
      format,
    )) {
      patientsById.set(id, values);
    }
  }
  return patientsById;
}
