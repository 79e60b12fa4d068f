import type { PatientIdentity } from '../patients/patientImport.repository.js';

const IDENTIFIERS = ['fileNumber', 'phone', 'birthDate'] as const;
// Keeps a file in which one name and birth date repeat on every row from taking quadratic time.
const MAX_BUCKET_SIZE = 50;

function hasConflict(a: PatientIdentity, b: PatientIdentity): boolean {
  return IDENTIFIERS.some(key => a[key] && b[key] && a[key] !== b[key]);
}

function isSamePatient(a: PatientIdentity, b: PatientIdentity): boolean {
  // The file number settles it, even when the phone has changed since.
  return (
    (a.fileNumber !== null && a.fileNumber === b.fileNumber) ||
    !hasConflict(a, b)
  );
}

/** Every key includes the name, so that relatives who share a phone never match. */
function listKeys(patient: PatientIdentity): string[] {
  const identifiers = IDENTIFIERS.filter(key => patient[key]).map(
    key => `${key}=${patient[key]}`,
  );
  return [...new Set([identifiers.join(), ...identifiers])].map(
    identifier => `${patient.nameKey} ${identifier}`,
  );
}

/** Finds the patients that a row of a list may refer to. */
export class PatientIndex {
  private readonly buckets = new Map<string, PatientIdentity[]>();
  private readonly fileNumberOwners = new Map<string, PatientIdentity>();

  addPatient(patient: PatientIdentity): void {
    for (const key of [patient.nameKey, ...listKeys(patient)]) {
      const bucket = this.buckets.get(key);
      if (!bucket) {
        this.buckets.set(key, [patient]);
      } else if (bucket.length < MAX_BUCKET_SIZE) {
        bucket.push(patient);
      }
    }
    if (patient.fileNumber) {
      this.fileNumberOwners.set(patient.fileNumber, patient);
    }
  }

  /** Finds a patient of the same name who shares an identifier, or who like `row` has none. */
  findMatch(row: PatientIdentity): PatientIdentity | undefined {
    return listKeys(row)
      .flatMap(key => this.buckets.get(key) ?? [])
      .find(patient => isSamePatient(patient, row));
  }

  /** Lists the patients of the same name whom no identifier tells apart from `row`. */
  listNamesakes(row: PatientIdentity): PatientIdentity[] {
    const patients = this.buckets.get(row.nameKey) ?? [];
    return patients.filter(patient => !hasConflict(patient, row));
  }

  findFileNumberOwner({
    fileNumber,
  }: PatientIdentity): PatientIdentity | undefined {
    return fileNumber ? this.fileNumberOwners.get(fileNumber) : undefined;
  }

  isFileNumberTaken(row: PatientIdentity): boolean {
    const owner = this.findFileNumberOwner(row);
    return owner !== undefined && owner.nameKey !== row.nameKey;
  }
}
