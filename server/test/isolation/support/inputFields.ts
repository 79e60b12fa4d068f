import openApiDocument from '../../../openapi.json' with { type: 'json' };

/** Follows a reference, and returns each alternative of a union except null. */
function listAlternatives(schema) {
  if (schema.$ref) {
    const name = schema.$ref.split('/').at(-1);
    return listAlternatives(openApiDocument.components.schemas[name]);
  }
  const members = schema.anyOf ?? schema.oneOf;
  if (members) {
    return members.flatMap(listAlternatives);
  }
  return schema.type === 'null' ? [] : [schema];
}

function listChildren({ properties = {}, items, additionalProperties }) {
  return [
    ...Object.entries(properties),
    ...(items ? [[0, items]] : []),
    ...(additionalProperties ? [['anyKey', additionalProperties]] : []),
  ];
}

function listFields(path, declaredSchema) {
  return listAlternatives(declaredSchema).flatMap(schema => [
    { name: path.join('.'), path, schema },
    ...listChildren(schema).flatMap(([key, child]) =>
      listFields([...path, key], child),
    ),
  ]);
}

const REQUEST_PARTS = { path: 'params', query: 'query', header: 'headers' };

/** Lists every input of an operation, nested ones included, each with its `path` in a request. */
export function listInputFields({ parameters = [], requestBody = undefined }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(parameter =>
      listFields(
        [REQUEST_PARTS[parameter.in], parameter.name],
        parameter.schema,
      ),
    ),
    ...(bodySchema ? listFields(['body'], bodySchema) : []),
  ];
}

/** Omits organisationId, which test/http/access.test.ts covers. */
export function listIdFields(operation) {
  return listInputFields(operation).filter(
    ({ name, schema }) =>
      schema.format === 'uuid' && name !== 'params.organisationId',
  );
}

export function getValue(container, [key, ...restKeys]) {
  return key === undefined ? container : getValue(container?.[key], restKeys);
}

/** Returns a copy of `container` with `value` at the path. */
export function replaceValue(container, [key, ...restKeys], value) {
  if (key === undefined) {
    return value;
  }
  const copy =
    typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(container?.[key], restKeys, value);
  return copy;
}

/** Returns a copy of `request` with `getFieldValue(field)` in each of `fields`. */
export function replaceValues(request, fields, getFieldValue) {
  return fields.reduce(
    (result, field) => replaceValue(result, field.path, getFieldValue(field)),
    request,
  );
}
