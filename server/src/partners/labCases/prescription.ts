import { InvalidFieldError } from '../../http/errors.js';
import { normalizeDigits } from '../../shared/digits.js';
import type { LabCaseKind, Prescription } from './labCases.schemas.js';
import type { PrescriptionInput } from './prescription.schemas.js';

const INAPPLICABLE_FIELDS = {
  lab_case: ['studyType', 'region'],
  imaging_referral: ['workType', 'teeth', 'shade', 'material'],
} as const;

export function parsePrescription(
  kind: LabCaseKind,
  input: PrescriptionInput,
): Prescription {
  for (const field of INAPPLICABLE_FIELDS[kind]) {
    if (input[field]?.length) {
      throw new InvalidFieldError(
        field,
        'invalid',
        `${field} must be empty when kind is ${kind}`,
      );
    }
  }
  return {
    workType: input.workType ?? null,
    teeth: [...new Set(input.teeth)].sort((first, second) => first - second),
    shade: normalizeDigits(input.shade ?? '') || null,
    material: input.material ?? null,
    studyType: input.studyType ?? null,
    region: normalizeDigits(input.region ?? '') || null,
    instructions: input.instructions ?? '',
    dueDate: input.dueDate,
  };
}
