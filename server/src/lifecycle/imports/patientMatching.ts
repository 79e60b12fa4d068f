import { mapInBatches } from './batches.js';
import type { ImportedPatient, ProblemCode } from './imports.schemas.js';
import type { PatientIdentity } from './matching.repository.js';
import type { CellProblem, ParsedFile } from './parser/types.js';
import { compareRow, type PatientAdditions } from './patientAdditions.js';
import { PatientIndex } from './PatientIndex.js';
import {
  addNameKeys,
  loadPatientIndex,
  loadPatientsById,
  type KeyedRow,
} from './patientLoading.js';
import type { OrganisationContext, PlannedRow } from './plan.js';

type ValidRow = KeyedRow & { values: ImportedPatient };
type PlannedPatient = PlannedRow<ImportedPatient>;

interface MatchState {
  savedPatients: PatientIndex;
  /** The values of the saved patients that a row can refer to, with those that earlier rows added. */
  savedValuesById: Map<string, ImportedPatient>;
  additionsById: Map<string, PatientAdditions>;
  earlierRows: PatientIndex;
  newValues: Map<PatientIdentity, ImportedPatient>;
  /** The rows that were skipped because only their name matched. Their repetitions are skipped too. */
  ambiguousRows: PatientIndex;
  /** The saved patients that a row refers to. */
  matchedPatients: Set<PatientIdentity | undefined>;
  /** In Cuspline's own export, two equal rows are two patients, unless they share a file number. */
  areRowsDistinct: boolean;
}

/** Omits a file number that belongs to a patient with a different name. */
function getIdentity(
  { nameKey, recordId, values: { phone, birthDate, fileNumber } }: ValidRow,
  indexes: PatientIndex[],
): PatientIdentity {
  const identity = { id: recordId, nameKey, phone, birthDate, fileNumber };
  return indexes.some(index => index.isFileNumberTaken(identity))
    ? { ...identity, fileNumber: null }
    : identity;
}

function buildRowProblem({ values }: ValidRow, code: ProblemCode): CellProblem {
  return { code, field: 'name', value: values.name };
}

/** Returns the row without its file number when that belongs to someone other than `patient`. */
function omitTakenFileNumber(
  row: ValidRow,
  patient: PatientIdentity,
  state: MatchState,
): ValidRow {
  const { values, problems } = row;
  const { fileNumber } = values;
  const owner =
    state.savedPatients.findFileNumberOwner(values) ??
    state.earlierRows.findFileNumberOwner(values);
  if (!fileNumber || !owner || owner === patient) {
    return row;
  }
  return {
    ...row,
    values: { ...values, fileNumber: null },
    problems: [
      ...problems,
      { code: 'file_number_taken', field: 'fileNumber', value: fileNumber },
    ],
  };
}

function matchSavedPatient(
  row: ValidRow,
  identity: PatientIdentity,
  state: MatchState,
): PlannedPatient | undefined {
  const { savedPatients, savedValuesById, additionsById } = state;
  const patient = savedPatients.findMatch(identity);
  const savedValues = savedValuesById.get(patient?.id ?? '');
  if (!patient?.id || !savedValues) {
    return undefined;
  }
  const { rowNumber, values, problems } = omitTakenFileNumber(
    row,
    patient,
    state,
  );
  const { additions, differences } = compareRow(savedValues, values);
  if (Object.keys(additions).length > 0) {
    Object.assign(savedValues, additions);
    savedPatients.addIdentifiers(patient, additions);
    additionsById.set(patient.id, {
      ...additionsById.get(patient.id),
      ...additions,
    });
  }
  return {
    rowNumber,
    problems: [...problems, ...differences],
    // The preview shows the resulting allergies, and an opening balance only when one will be invoiced.
    record: {
      isNew: false,
      values: {
        ...values,
        allergies: savedValues.allergies,
        balance: additions.balance ?? null,
      },
    },
  };
}

function matchEarlierRow(
  row: ValidRow,
  identity: PatientIdentity,
  state: MatchState,
): PlannedPatient | undefined {
  const { earlierRows, newValues, areRowsDistinct } = state;
  const patient = areRowsDistinct
    ? earlierRows.findFileNumberOwner(identity)
    : earlierRows.findMatch(identity);
  const earlierValues = patient && newValues.get(patient);
  if (!patient || !earlierValues) {
    return undefined;
  }
  const { rowNumber, values, problems } = omitTakenFileNumber(
    row,
    patient,
    state,
  );
  const { additions, differences } = compareRow(earlierValues, values);
  Object.assign(earlierValues, additions);
  earlierRows.addIdentifiers(patient, additions);
  const isCombined = Object.keys(additions).length > 0;
  const rowProblem = buildRowProblem(
    row,
    isCombined ? 'combined_row' : 'duplicate_row',
  );
  return {
    rowNumber,
    isCombined,
    problems: [rowProblem, ...problems, ...differences],
  };
}

/** A match on the name alone is ambiguous, so the row is reported as a problem for the user to resolve. */
function matchNamesake(
  row: ValidRow,
  identity: PatientIdentity,
  { savedPatients, matchedPatients, ambiguousRows }: MatchState,
): PlannedPatient | undefined {
  const namesake = savedPatients
    .listNamesakes(identity)
    .find(patient => !matchedPatients.has(patient));
  if (!ambiguousRows.findMatch(identity)) {
    if (!namesake) {
      return undefined;
    }
    matchedPatients.add(namesake);
    ambiguousRows.addPatient(identity);
  }
  const problems = [buildRowProblem(row, 'same_name')];
  const { allergies } = row.values;
  if (allergies?.length) {
    problems.push({
      code: 'allergy_not_saved',
      field: 'allergies',
      value: allergies.join('; '),
    });
  }
  return { rowNumber: row.rowNumber, problems };
}

function planNewPatient(
  row: ValidRow,
  identity: PatientIdentity,
  state: MatchState,
): PlannedPatient {
  const { rowNumber, values, problems } = omitTakenFileNumber(
    row,
    identity,
    state,
  );
  state.earlierRows.addPatient(identity);
  state.newValues.set(identity, values);
  return { rowNumber, problems, record: { isNew: true, values } };
}

function hasValues(row: KeyedRow): row is ValidRow {
  return row.values !== undefined;
}

function matchRow(row: KeyedRow, state: MatchState): PlannedPatient {
  if (!hasValues(row)) {
    return { rowNumber: row.rowNumber, problems: row.problems };
  }
  const identity = getIdentity(row, [state.savedPatients, state.earlierRows]);
  return (
    matchSavedPatient(row, identity, state) ??
    matchEarlierRow(row, identity, state) ??
    matchNamesake(row, identity, state) ??
    planNewPatient(row, identity, state)
  );
}

/** Decides for each row whether it is a new patient, adds to an existing one or to an earlier row, or is skipped. */
export async function matchPatients(
  context: OrganisationContext,
  { layout, rows }: ParsedFile<'patients'>,
): Promise<Pick<MatchState, 'additionsById'> & { rows: PlannedPatient[] }> {
  const savedPatients = await loadPatientIndex(context);
  const keyedRows = await addNameKeys(context, rows);
  const candidates = new Set<PatientIdentity>();
  const matches = await mapInBatches(keyedRows.filter(hasValues), row => {
    const identity = getIdentity(row, [savedPatients]);
    savedPatients
      .listCandidates(identity)
      .forEach(patient => candidates.add(patient));
    return savedPatients.findMatch(identity);
  });
  const candidateIds = [...candidates].flatMap(patient => patient.id ?? []);
  const state: MatchState = {
    savedPatients,
    savedValuesById: await loadPatientsById(context, candidateIds),
    additionsById: new Map(),
    earlierRows: new PatientIndex(),
    newValues: new Map(),
    ambiguousRows: new PatientIndex(),
    matchedPatients: new Set(matches),
    areRowsDistinct: layout.isCusplineExport,
  };
  return {
    rows: await mapInBatches(keyedRows, row => matchRow(row, state)),
    additionsById: state.additionsById,
  };
}
