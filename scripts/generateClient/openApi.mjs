import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

export const schemas = document.components.schemas;

export function capitalizeName(name) {
  return name[0].toUpperCase() + name.slice(1);
}

export const operations = Object.entries(document.paths).flatMap(
  ([path, methods]) =>
    Object.values(methods).map(operation => ({
      path,
      parameters: [],
      tags: [],
      ...operation,
    })),
);

export function resolveSchema(schema) {
  return schema?.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Returns the schema of a request body or response, or undefined unless it is JSON. */
export function getJsonSchema(message) {
  return resolveSchema(message?.content?.['application/json']?.schema);
}

export function listQueryParameters({ parameters }) {
  return parameters.filter(parameter => parameter.in === 'query');
}
