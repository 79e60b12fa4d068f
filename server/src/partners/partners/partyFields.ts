// A clinic and a provider create a case or an order through one route, each with fields of its own.
import { InvalidFieldError } from '../../http/errors.js';

/** Returns the value of a field that the caller's party must send. */
export function requireField<Input, Field extends keyof Input & string>(
  input: Input,
  field: Field,
): NonNullable<Input[Field]> {
  const value = input[field];
  if (value === undefined || value === null) {
    throw new InvalidFieldError(field, 'required', `${field} is required`);
  }
  return value;
}

/** Throws a 422 for the first of `fields` that is set. `condition` completes "must be omitted when". */
export function assertFieldsOmitted<Input>(
  input: Input,
  fields: (keyof Input & string)[],
  condition: string,
): void {
  const field = fields.find(name => input[name] !== undefined);
  if (field) {
    throw new InvalidFieldError(
      field,
      'invalid',
      `${field} must be omitted when ${condition}`,
    );
  }
}
