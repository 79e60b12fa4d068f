// An import adds to a patient and replaces nothing.
import type { ImportedPatient } from './imports.schemas.js';
import type { CellProblem } from './parser/types.js';

/** A row adds the entries that these lists lack. */
const LIST_FIELDS = ['allergies', 'conditions', 'medications'] as const;

/** A row fills these while they are empty. Otherwise, a different value is reported. */
const SINGLE_VALUE_FIELDS = [
  'phone',
  'birthDate',
  'age',
  'fileNumber',
  'sex',
  'address',
  'nationalId',
  'note',
  'balance',
] as const;

export type PatientAdditions = Partial<ImportedPatient>;

/** Returns the fields of `patient` that `row` changes, with their new values, and the values that are not imported. */
export function compareRow(
  patient: ImportedPatient,
  row: ImportedPatient,
): { additions: PatientAdditions; differences: CellProblem[] } {
  const additions: PatientAdditions = {};
  const differences: CellProblem[] = [];
  for (const field of SINGLE_VALUE_FIELDS) {
    const currentValue = patient[field] ?? null;
    const value = row[field] ?? currentValue;
    if (value === currentValue) {
      continue;
    }
    if (currentValue === null) {
      Object.assign(additions, { [field]: value });
    } else {
      differences.push({ code: 'value_differs', field, value: String(value) });
    }
  }
  for (const field of LIST_FIELDS) {
    const entries = patient[field] ?? [];
    const keys = new Set(entries.map(entry => entry.toLowerCase()));
    const newEntries = row[field]?.filter(
      entry => !keys.has(entry.toLowerCase()),
    );
    if (newEntries?.length) {
      additions[field] = [...entries, ...newEntries];
    }
  }
  // "None" is recorded only for a patient who has not been asked.
  if (patient.allergies === null && row.allergies?.length === 0) {
    additions.allergies = [];
  }
  if (row.archived && !patient.archived) {
    differences.push({ code: 'value_differs', field: 'archived' });
  }
  return { additions, differences };
}
