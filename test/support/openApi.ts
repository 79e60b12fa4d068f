import Ajv2020 from 'ajv/dist/2020';
import { readFileSync } from 'node:fs';

/** A `JSON.parse` reviver that removes the two constraints that do not apply to fixtures. */
function relaxSchema(_key, value) {
  // Fixtures use readable ids such as `patient-1`.
  if (value?.format === 'uuid') {
    delete value.pattern;
  }
  // As in TypeScript, the fixture of a record's detail is also valid as its list item.
  if (value?.additionalProperties === false) {
    delete value.additionalProperties;
  }
  return value;
}

const { paths, components } = JSON.parse(
  readFileSync(require.resolve('../../server/openapi.json'), 'utf8'),
  relaxSchema,
);

export const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId, responses }]) => {
    const [[successStatus, { content }]] = Object.entries(responses);
    return {
      operationId,
      method: method.toUpperCase(),
      pathPattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
      successStatus: Number(successStatus),
      responseSchema: content?.['application/json']?.schema,
    };
  }),
);

// Each format in openapi.json comes with an equivalent pattern.
const ajv = new Ajv2020({
  allErrors: true,
  strict: false,
  validateFormats: false,
  validateSchema: false,
});
const validatorsBySchema = new Map();

function listViolations(schema, body) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components }));
  }
  const validateBody = validatorsBySchema.get(schema);
  // Serialisation drops undefined properties, as it does in the response.
  validateBody(JSON.parse(JSON.stringify(body ?? null)));
  return (validateBody.errors ?? []).map(
    ({ instancePath, message }) => `body${instancePath} ${message}`,
  );
}

/** Lists how `body` violates the success schema of the operation. An operation without a JSON response accepts any. */
export function listResponseViolations(operationId, body) {
  const operation = operations.find(item => item.operationId === operationId);
  if (!operation) {
    return [`openapi.json has no operation ${operationId}`];
  }
  return operation.responseSchema
    ? listViolations(operation.responseSchema, body)
    : [];
}

export function listProblemViolations(problem) {
  return listViolations(components.schemas.Problem, problem);
}
