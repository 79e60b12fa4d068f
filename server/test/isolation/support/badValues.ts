import fc from 'fast-check';

export const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const EDGE_VALUES_BY_FORMAT = {
  uuid: [NIL_UUID, '1'],
  date: ['1900-01-01', '2199-12-31', '0000-01-01', '2027-02-30'],
  'date-time': [
    '1900-01-01T00:00:00Z',
    '2199-12-31T23:59:59.999999Z',
    '2027-04-30T00:30:00+02:00', // Skipped by daylight saving in Cairo.
    '0000-01-01T00:00:00+23:59',
    '2027-02-30T00:00:00Z',
  ],
};

/** For amounts, months, times of day and codes. */
const PATTERN_EDGE_VALUES = [
  '0',
  '-1',
  '0.001',
  '999999999999.99',
  '1e400',
  '١٢٣',
  '1900-01',
  '2199-12',
  '00:00',
];

const TEXT_EDGE_VALUES = ['', '\0', '\ud800', '\u200f', '-', `'"\\%_{,}`];

const CURSORS = [
  '',
  '\0',
  '-1',
  '1e-400',
  '5e-324',
  '9007199254740991',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
].map(sortKey => Buffer.from(`${NIL_UUID}|${sortKey}`).toString('base64url'));

/** Ligatures that search normalisation expands to many letters, in an order that does not compress. */
function generateExpandingText(length) {
  const codePoints = fc.sample(
    fc.noBias(
      fc.oneof(
        fc.integer({ min: 0x3300, max: 0x3357 }),
        fc.integer({ min: 0xfdf0, max: 0xfdfb }),
      ),
    ),
    { seed: SEED, numRuns: length },
  );
  return String.fromCodePoint(...codePoints);
}

function listStringEdgeValues({ name, schema }) {
  if (name === 'query.cursor') {
    return CURSORS;
  }
  if (schema.format) {
    return EDGE_VALUES_BY_FORMAT[schema.format];
  }
  return schema.pattern
    ? PATTERN_EDGE_VALUES
    : [...TEXT_EDGE_VALUES, generateExpandingText(schema.maxLength)];
}

/** Values of the field's own type, on and just beyond its limits. */
function listEdgeValues(field) {
  const { type, minimum, maximum, enum: options } = field.schema;
  if (options || 'const' in field.schema) {
    return [...(options ?? [field.schema.const]), 'constructor'];
  }
  switch (type) {
    case 'string':
      return listStringEdgeValues(field);
    case 'integer':
    case 'number':
      return [minimum, maximum, minimum - 1, maximum + 1, Number.MIN_VALUE];
    case 'boolean':
      return [true, false];
    default:
      return [[], {}];
  }
}

/** In a query, the array is a repeated parameter. */
export function listBadValues(field) {
  const wrongTypeValues = {
    params: [],
    query: [['1', '2']],
    body: [undefined, null, [[1]]],
  };
  return [...listEdgeValues(field), ...wrongTypeValues[field.path[0]]];
}

/** Generates values that match `schema`, so that they pass validation and reach the rules and the database. */
export function createValueArbitrary(schema) {
  const { type, format, pattern, minimum: min, maximum: max } = schema;
  const instants = fc
    .date({
      min: new Date('1900-01-01'),
      max: new Date('2199-12-31'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString());
  if ('enum' in schema || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch (format ?? type) {
    case 'date-time':
      return instants;
    case 'date':
      return instants.map(instant => instant.slice(0, 10));
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    default:
      return pattern
        ? fc.stringMatching(new RegExp(pattern))
        : fc.string({ unit: 'binary', minLength: 1 });
  }
}
