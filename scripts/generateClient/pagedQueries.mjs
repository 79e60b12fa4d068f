import {
  capitalizeName,
  getJsonSchema,
  listQueryParameters,
  operations,
} from './openApi.mjs';

/** Returns whether `operation` takes a cursor and returns only `items` and `nextCursor`. */
function isPagedOperation(operation) {
  const properties = getJsonSchema(operation.responses[200])?.properties ?? {};
  return (
    Object.keys(properties).join() === 'items,nextCursor' &&
    listQueryParameters(operation).some(({ name }) => name === 'cursor')
  );
}

// The offline cache derives its key from `url` and `params`, so both match the endpoint in generated.ts.
function renderEndpoint(operation) {
  const { operationId, path, tags } = operation;
  const typeName = capitalizeName(operationId);
  const params = listQueryParameters(operation).map(({ name }) =>
    name === 'cursor'
      ? 'cursor: pageParam || undefined'
      : `${name}: queryArg.${name}`,
  );
  return `${operationId}Pages: build.infiniteQuery<
    Api.${typeName}ApiResponse, Omit<Api.${typeName}ApiArg, 'cursor'>, string
  >({
    infiniteQueryOptions,
    query: ({ queryArg, pageParam }) => ({
      operationId: '${operationId}',
      url: \`${path.replaceAll('{', '${queryArg.')}\`,
      params: { ${params.join()} },
    }),
    providesTags: ${JSON.stringify(tags)},
  }),`;
}

function renderHook({ operationId }) {
  const typeName = capitalizeName(operationId);
  return `export function use${typeName}Pages(args: Omit<Api.${typeName}ApiArg, 'cursor'> | SkipToken) {
    return usePagedQuery(endpoints.${operationId}Pages.useInfiniteQuery(args));
  }`;
}

/** Returns the source of an infinite query and a hook for each paged operation. */
export function renderPagedQueries() {
  const pagedOperations = operations.filter(isPagedOperation);
  return `
    import type { SkipToken } from '@reduxjs/toolkit/query';
    import type * as Api from './generated';
    import { api } from './generated';
    import { infiniteQueryOptions, usePagedQuery } from './usePagedQuery';

    const { endpoints } = api.injectEndpoints({
      endpoints: build => ({
        ${pagedOperations.map(renderEndpoint).join('\n')}
      }),
    });

    ${pagedOperations.map(renderHook).join('\n\n')}`;
}
