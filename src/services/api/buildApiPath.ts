import { pathTemplates, type UrlParameters } from './generatedPaths';

/** Returns the path and query string of an operation, for a request that RTK Query does not send, such as a download. */
export function buildApiPath<Id extends keyof UrlParameters>(
  operationId: Id,
  parameters: UrlParameters[Id],
): string {
  let path: string = pathTemplates[operationId];
  const queryPairs: string[] = [];
  for (const [name, value] of Object.entries(parameters)) {
    const encodedValue = encodeURIComponent(String(value));
    if (path.includes(`{${name}}`)) {
      path = path.replace(`{${name}}`, encodedValue);
    } else if (value !== undefined) {
      queryPairs.push(`${name}=${encodedValue}`);
    }
  }
  return queryPairs.length > 0 ? `${path}?${queryPairs.join('&')}` : path;
}
