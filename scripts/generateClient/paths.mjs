import { capitalizeName, operations } from './openApi.mjs';

function renderParameterType({ operationId, parameters }) {
  const names = parameters
    .filter(parameter => ['path', 'query'].includes(parameter.in))
    .map(({ name }) => `'${name}'`);
  const type =
    names.length > 0
      ? `Pick<Api.${capitalizeName(operationId)}ApiArg, ${names.join('|')}>`
      : 'Record<string, never>';
  return `${operationId}: ${type};`;
}

export function renderPaths() {
  const pathTemplates = Object.fromEntries(
    operations.map(({ operationId, path }) => [operationId, path]),
  );
  return `
    import type * as Api from './generated';

    export const pathTemplates = ${JSON.stringify(pathTemplates)};

    /** The path and query parameters of each operation. */
    export interface UrlParameters {
      ${operations.map(renderParameterType).join('\n')}
    }`;
}
