import type { PatientIdentity } from './matching.repository.js';

const IDENTIFIERS = ['fileNumber', 'phone', 'birthDate'] as const;
// Bounds a bucket, so that a file with the same name on every row does not take quadratic time.
const MAX_BUCKET_SIZE = 50;

function hasConflict(a: PatientIdentity, b: PatientIdentity): boolean {
  return IDENTIFIERS.some(key => a[key] && b[key] && a[key] !== b[key]);
}

function hasEqualIdentifiers(a: PatientIdentity, b: PatientIdentity): boolean {
  return IDENTIFIERS.every(key => a[key] === b[key]);
}

function sharesIdentifier(a: PatientIdentity, b: PatientIdentity): boolean {
  return (
    IDENTIFIERS.some(key => a[key] && a[key] === b[key]) && !hasConflict(a, b)
  );
}

/** The index keys of a patient when the bucket for their name has reached its maximum size. */
function listOverflowKeys(patient: PatientIdentity): string[] {
  const identifiers = IDENTIFIERS.flatMap(key => patient[key] ?? []);
  return [...new Set([identifiers.join(), ...identifiers])].map(
    identifier => `${patient.nameKey} ${identifier}`,
  );
}

/** Finds the patients that a row may refer to. Every key has the name, so relatives who share a phone never match. */
export class PatientIndex {
  private readonly buckets = new Map<string, PatientIdentity[]>();
  private readonly fileNumberOwners = new Map<string, PatientIdentity>();

  private isFull(key: string): boolean {
    return this.buckets.get(key)?.length === MAX_BUCKET_SIZE;
  }

  private listKeys(patient: PatientIdentity): string[] {
    const { nameKey } = patient;
    return this.isFull(nameKey)
      ? [nameKey, ...listOverflowKeys(patient)]
      : [nameKey];
  }

  addPatient(patient: PatientIdentity): void {
    for (const key of this.listKeys(patient)) {
      const bucket = this.buckets.get(key);
      if (!bucket) {
        this.buckets.set(key, [patient]);
      } else if (!this.isFull(key)) {
        bucket.push(patient);
      }
    }
    this.addFileNumbers(patient);
  }

  private addFileNumbers(patient: PatientIdentity): void {
    for (const fileNumber of [
      patient.fileNumber,
      ...(patient.formerFileNumbers ?? []),
    ]) {
      if (fileNumber) {
        this.fileNumberOwners.set(fileNumber, patient);
      }
    }
  }

  /** Fills the empty identifiers of `patient`, so that a later row with other ones is another person. */
  addIdentifiers(
    patient: PatientIdentity,
    identifiers: Partial<PatientIdentity>,
  ): void {
    for (const key of IDENTIFIERS) {
      patient[key] ??= identifiers[key] ?? null;
    }
    this.addFileNumbers(patient);
  }

  /** Lists the patients among whom `findMatch` chooses. */
  listCandidates(row: PatientIdentity): PatientIdentity[] {
    const patients = this.listKeys(row).flatMap(
      key => this.buckets.get(key) ?? [],
    );
    return patients.concat(this.findNamedOwner(row) ?? []);
  }

  private findNamedOwner(row: PatientIdentity): PatientIdentity | undefined {
    const owner = this.findFileNumberOwner(row);
    return owner?.nameKey === row.nameKey ? owner : undefined;
  }

  /** Finds a patient of the same name who shares an identifier with `row`, or who has none when `row` has none. */
  findMatch(row: PatientIdentity): PatientIdentity | undefined {
    const patients = this.listCandidates(row);
    return (
      patients.find(patient => row.id && patient.id === row.id) ??
      // An equal name and file number are a match, even when the phone numbers differ.
      this.findNamedOwner(row) ??
      patients.find(patient => hasEqualIdentifiers(patient, row)) ??
      patients.find(patient => sharesIdentifier(patient, row))
    );
  }

  /** Lists the patients of the same name who have no identifier that differs from that of `row`. */
  listNamesakes(row: PatientIdentity): PatientIdentity[] {
    const patients = this.buckets.get(row.nameKey) ?? [];
    return patients.filter(patient => !hasConflict(patient, row));
  }

  findFileNumberOwner({
    fileNumber,
  }: Pick<PatientIdentity, 'fileNumber'>): PatientIdentity | undefined {
    return fileNumber ? this.fileNumberOwners.get(fileNumber) : undefined;
  }

  isFileNumberTaken(row: PatientIdentity): boolean {
    const owner = this.findFileNumberOwner(row);
    return owner !== undefined && owner.nameKey !== row.nameKey;
  }
}
