import supertest from 'supertest';
import { expect } from 'vitest';
import { routes } from '../../src/domains.js';
import { server as defaultServer } from './server.js';

function findRoute(method, url) {
  const [path] = url.split('?');
  return routes.find(
    route =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
}

/** Fails on a missing, mistyped or undeclared field, so that every test also checks openapi.json. */
function assertMatchesDeclaredSchema(method, url, response) {
  const route = findRoute(method, url);
  if (response.ok && route.response && !route.responseType) {
    expect(response.body).toEqual(route.response.parse(response.body));
  }
}

export function createClient({
  token = undefined,
  basePath = '',
  server = defaultServer,
} = {}) {
  async function sendRequest(
    method,
    path,
    { query = {}, body = undefined, headers = {} },
  ) {
    const url = basePath + path;
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const agent = supertest(server);
    const response = await agent[method](url)
      .query(query)
      .set({ ...authorization, ...headers })
      .send(body);
    assertMatchesDeclaredSchema(method, url, response);
    return response;
  }

  return {
    get: (path, query = {}) => sendRequest('get', path, { query }),
    post: (path, body = undefined, headers = {}) =>
      sendRequest('post', path, { body, headers }),
    put: (path, body = undefined) => sendRequest('put', path, { body }),
    patch: (path, body = undefined, headers = {}) =>
      sendRequest('patch', path, { body, headers }),
    delete: path => sendRequest('delete', path, {}),
  };
}

/** Returns the body of a request that must succeed. */
export async function readBody(responsePromise) {
  const response = await responsePromise;
  if (!response.ok) {
    throw new Error(
      `expected a 2xx status, received ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

/** Returns the number of responses per status, such as `{ 201: 1, 409: 19 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

export async function getAllowedActions(client, path) {
  const { allowedActions } = await readBody(client.get(path));
  return allowedActions;
}
