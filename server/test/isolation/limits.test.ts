import { expect, it } from 'vitest';
import { operations } from '../support/operations.js';
import { listInputFields } from './support/inputFields.js';

const FIXED_LENGTH_FORMATS = ['uuid', 'date'];
// An integer without a stated limit gets the bounds of a safe integer, which overflow a PostgreSQL integer.
const MAX_INT32 = 2 ** 31 - 1;

function hasStatedLimit(schema) {
  if ('enum' in schema || 'const' in schema) {
    return true;
  }
  switch (schema.type) {
    case 'string':
      return (
        'maxLength' in schema || FIXED_LENGTH_FORMATS.includes(schema.format)
      );
    case 'array':
      return 'maxItems' in schema;
    case 'integer':
    case 'number':
      return schema.minimum >= -MAX_INT32 && schema.maximum <= MAX_INT32;
    case 'object':
      return !schema.additionalProperties;
    default:
      return schema.type === 'boolean';
  }
}

it.each(operations)('$operationId states a limit for each input', operation => {
  const unlimitedNames = listInputFields(operation)
    .filter(({ schema }) => !hasStatedLimit(schema))
    .map(({ name }) => name);

  expect(unlimitedNames).toEqual([]);
});
