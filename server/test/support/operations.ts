import { randomUUID } from 'node:crypto';
import openApiDocument from '../../openapi.json' with { type: 'json' };

export const operations = Object.entries(openApiDocument.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method,
      ...operation,
    })),
);

/** Fills the parameters of an OpenAPI path, with a random id for each one that `values` lacks. */
export function fillPath(path, values = {}) {
  return path.replace(/\{(\w+)\}/g, (_, name) => values[name] ?? randomUUID());
}

export function isOrganisationOperation({ path }) {
  return path.startsWith('/organisations/{organisationId}');
}
