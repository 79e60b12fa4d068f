import type { ActorContext } from '../../context.js';
import { getLocalDate } from '../../shared/time.js';
import * as repository from '../patients/patientImport.repository.js';
import {
  addHealthEntries,
  type AddedEntries,
} from './healthFileImport.repository.js';

type ImportedValues = repository.ListedValues & AddedEntries;

/** `allergies` is null for a patient who has not been asked. */
export async function createImportedPatients(
  context: ActorContext,
  patients: (ImportedValues & { name: string; archived: boolean })[],
): Promise<void> {
  const { db, now, organisation } = context;
  const today = getLocalDate(now, organisation.timeZone);
  await repository.insertPatients(db, organisation.id, patients, {
    now,
    today,
  });
  await addHealthEntries(db, organisation.id, patients, context);
}

/** Locks in id order, so that two transactions cannot deadlock. */
export function lockPatients(
  { db, organisation }: ActorContext,
  ids: string[],
): Promise<void> {
  return repository.lockPatients(db, organisation.id, ids);
}

/** Fills empty fields and adds health entries, and so keeps whatever a colleague has saved since the plan. */
export async function addImportedValues(
  context: ActorContext,
  patients: ImportedValues[],
): Promise<void> {
  const { db, now, organisation } = context;
  const today = getLocalDate(now, organisation.timeZone);
  await repository.fillEmptyValues(db, organisation.id, patients, today);
  await addHealthEntries(db, organisation.id, patients, context);
}
