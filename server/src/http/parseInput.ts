import type { z } from 'zod';
import { fieldErrorCodeSchema, type FieldErrorCode } from './errorCodes.js';
import { HttpError, InvalidFieldError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  // A refinement sets its own code with `params: { code }`.
  if (issue.code === 'custom' && typeof issue.params?.code === 'string') {
    return fieldErrorCodeSchema.parse(issue.params.code);
  }
  if (issue.input === undefined || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' || issue.origin === 'array'
      ? 'too_long'
      : 'too_big';
  }
  return issue.code === 'too_small' ? 'too_small' : 'invalid';
}

/** Parses part of a request, or throws a 422 that lists each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const detail = issues
    .map(issue => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
  const errors = issues.map(issue => ({
    field: issue.path.join('.'),
    code: getFieldErrorCode(issue),
  }));
  throw new HttpError(422, 'validation_failed', detail, { errors });
}

/** Throws a 422 when `sentBody` has fields besides `version`, and parsing has stripped all of them as unknown. */
export function assertKnownField(sentBody: unknown, parsedBody: unknown): void {
  const knownFields = Object.keys(parsedBody ?? {});
  const sentFields = Object.keys(sentBody ?? {}).filter(
    field => field !== 'version',
  );
  const [firstField] = sentFields;
  if (
    firstField !== undefined &&
    !sentFields.some(field => knownFields.includes(field))
  ) {
    throw new InvalidFieldError(
      firstField,
      'invalid',
      'the body must have at least one field that the operation declares',
    );
  }
}
