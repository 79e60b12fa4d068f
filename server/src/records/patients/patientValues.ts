import { InvalidFieldError } from '../../http/errors.js';
import { normalizeDigits } from '../../shared/digits.js';
import { parseOptionalPhoneField } from '../../shared/phone.js';
import { collapseWhitespace } from '../../shared/text.js';
import { computeAge, estimateBirthDate } from './patientAge.js';
import type { NewPatient, PatientValues } from './patients.schemas.js';

/** A new patient, or a stored patient's values with the fields of a PATCH applied. */
type PatientInput = NewPatient &
  Partial<Pick<PatientValues, 'estimatedBirthDate' | 'archived'>>;

function assertBirthDate(
  { birthDate, age }: PatientInput,
  today: string,
): void {
  if (!birthDate) {
    return;
  }
  if (birthDate > today) {
    throw new InvalidFieldError(
      'birthDate',
      'in_future',
      `birthDate must not be in the future, received ${birthDate}`,
    );
  }
  if (typeof age === 'number' && age !== computeAge(birthDate, today)) {
    throw new InvalidFieldError(
      'age',
      'invalid',
      `age must agree with birthDate unless birthDate is null, received ${age}`,
    );
  }
}

function resolveEstimatedBirthDate(
  { birthDate, age, estimatedBirthDate = null }: PatientInput,
  today: string,
): string | null {
  if (birthDate || age === null) {
    return null;
  }
  // Sending the current age again must not postpone its next increase.
  const currentAge =
    estimatedBirthDate && computeAge(estimatedBirthDate, today);
  return age === undefined || age === currentAge
    ? estimatedBirthDate
    : estimateBirthDate(age, today);
}

function normalizeIdentifier(text: string | null | undefined): string | null {
  return collapseWhitespace(normalizeDigits(text ?? '')) || null;
}

export function parsePatientValues(
  input: PatientInput,
  { today, country }: { today: string; country: string },
): PatientValues {
  assertBirthDate(input, today);
  return {
    name: collapseWhitespace(input.name),
    phone: parseOptionalPhoneField('phone', input.phone, country),
    birthDate: input.birthDate ?? null,
    estimatedBirthDate: resolveEstimatedBirthDate(input, today),
    fileNumber: normalizeIdentifier(input.fileNumber),
    sex: input.sex ?? null,
    address: collapseWhitespace(input.address ?? '') || null,
    nationalId: normalizeIdentifier(input.nationalId),
    note: input.note || null,
    archived: input.archived ?? false,
  };
}
