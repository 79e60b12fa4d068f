import {
  getJsonSchema,
  listQueryParameters,
  operations,
  resolveSchema,
  schemas,
} from './openApi.mjs';

const LIMIT_KEYWORDS = ['maxLength', 'maxItems', 'minimum', 'maximum'];

/** Returns an object of the entries with a value, or undefined when there are none. */
function buildObject(entries) {
  const definedEntries = entries.filter(([, value]) => value !== undefined);
  return definedEntries.length > 0
    ? Object.fromEntries(definedEntries)
    : undefined;
}

/** Reduces a schema to its limits, with those of its properties and array items nested by name. */
function extractLimits(schemaOrReference) {
  const schema = resolveSchema(schemaOrReference);
  // With a pattern, as in a date or an amount, maxLength only bounds the parser's work.
  if (!schema || schema.pattern) {
    return undefined;
  }
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return buildObject([
    ...variants.flatMap(variant =>
      Object.entries(extractLimits(variant) ?? {}),
    ),
    ...LIMIT_KEYWORDS.map(keyword => [keyword, schema[keyword]]),
    ['items', extractLimits(schema.items)],
    ...Object.entries(schema.properties ?? {}).map(([name, property]) => [
      name,
      extractLimits(property),
    ]),
  ]);
}

function extractOperationLimits(operation) {
  return buildObject([
    ...listQueryParameters(operation).map(({ name, schema }) => [
      name,
      extractLimits(schema),
    ]),
    ...Object.entries(
      extractLimits(getJsonSchema(operation.requestBody)) ?? {},
    ),
  ]);
}

export function renderConstraints() {
  const enumValues = buildObject(
    Object.entries(schemas).map(([name, schema]) => [name, schema.enum]),
  );
  const inputLimits = buildObject(
    operations.map(operation => [
      operation.operationId,
      extractOperationLimits(operation),
    ]),
  );
  return `
    /** The values of each named enum, in the server's order. */
    export const enumValues = ${JSON.stringify(enumValues)} as const;

    /** The limits of each operation's query parameters and body fields. */
    export const inputLimits = ${JSON.stringify(inputLimits)} as const;`;
}
