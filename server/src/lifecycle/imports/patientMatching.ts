import { BATCH_SIZE, mapInBatches, splitIntoBatches } from './batches.js';
import type { ImportedPatient, ProblemCode } from './imports.schemas.js';
import {
  listNameKeys,
  listPatientIdentities,
  type PatientIdentity,
} from './matching.repository.js';
import type { ParsedFile, ParsedRow } from './parser/types.js';
import { PatientIndex } from './PatientIndex.js';
import type { OrganisationContext, PlannedRow } from './plan.js';

type KeyedRow = ParsedRow<'patients'> & { nameKey: string };

interface MatchState {
  savedPatients: PatientIndex;
  earlierRows: PatientIndex;
  /** The saved patients that a row refers to. */
  matchedPatients: Set<PatientIdentity | undefined>;
  /** In Cuspline's own export, two equal rows are two patients, unless they share a file number. */
  areRowsDistinct: boolean;
}

async function loadPatientIndex({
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

async function addNameKeys(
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

/** Omits a file number that belongs to a patient with a different name. */
function getIdentity(
  nameKey: string,
  { phone, birthDate, fileNumber }: ImportedPatient,
  indexes: PatientIndex[],
): PatientIdentity {
  const identity = { nameKey, phone, birthDate, fileNumber };
  return indexes.some(index => index.isFileNumberTaken(identity))
    ? { ...identity, fileNumber: null }
    : identity;
}

function isDuplicateRow(
  identity: PatientIdentity,
  { earlierRows, areRowsDistinct }: MatchState,
): boolean {
  return areRowsDistinct
    ? earlierRows.findFileNumberOwner(identity) !== undefined
    : earlierRows.findMatch(identity) !== undefined;
}

function skipRow(
  { rowNumber, values }: KeyedRow,
  code: ProblemCode,
): PlannedRow<ImportedPatient> {
  return {
    rowNumber,
    problems: [{ code, field: 'name', value: values?.name }],
  };
}

function matchRow(
  row: KeyedRow,
  state: MatchState,
): PlannedRow<ImportedPatient> {
  const { rowNumber, nameKey, values, problems } = row;
  const { savedPatients, earlierRows, matchedPatients } = state;
  if (!values) {
    return { rowNumber, problems };
  }
  const identity = getIdentity(nameKey, values, [savedPatients, earlierRows]);
  if (savedPatients.findMatch(identity)) {
    return { rowNumber, problems, record: { isNew: false, values } };
  }
  if (isDuplicateRow(identity, state)) {
    return skipRow(row, 'duplicate_row');
  }
  earlierRows.addPatient(identity);

  // A match on the name alone is ambiguous, so the row is reported as a problem for the user to resolve.
  const namesake = savedPatients
    .listNamesakes(identity)
    .find(patient => !matchedPatients.has(patient));
  if (namesake) {
    matchedPatients.add(namesake);
    return skipRow(row, 'same_name');
  }

  const { fileNumber } = identity;
  if (values.fileNumber && !fileNumber) {
    problems.push({
      code: 'file_number_taken',
      field: 'fileNumber',
      value: values.fileNumber,
    });
  }
  return {
    rowNumber,
    problems,
    record: { isNew: true, values: { ...values, fileNumber } },
  };
}

/** Decides for each row whether it is a new patient, an existing one, or to be skipped. */
export async function matchPatients(
  context: OrganisationContext,
  { layout, rows }: ParsedFile<'patients'>,
): Promise<PlannedRow<ImportedPatient>[]> {
  const savedPatients = await loadPatientIndex(context);
  const keyedRows = await addNameKeys(context, rows);
  const matches = await mapInBatches(
    keyedRows,
    ({ nameKey, values }) =>
      values &&
      savedPatients.findMatch(getIdentity(nameKey, values, [savedPatients])),
  );
  const state = {
    savedPatients,
    earlierRows: new PatientIndex(),
    matchedPatients: new Set(matches),
    areRowsDistinct: layout.isCusplineExport,
  };
  return mapInBatches(keyedRows, row => matchRow(row, state));
}
