import { randomUUID } from 'node:crypto';
import { fillPath, isOrganisationOperation } from '../../support/operations.js';
import { PDF_CONTENT } from '../../support/files.js';
import { server as defaultServer } from '../../support/server.js';
import * as clinicExamples from './clinicExamples.js';
import * as partnerExamples from './partnerExamples.js';
import { getPermissionRule } from './permissionTable.js';
import * as userExamples from './userExamples.js';

/** Each returns, by operationId, the `params`, `query` and `body` that a request needs beyond the defaults. */
const exampleBuilders = Object.values({
  ...clinicExamples,
  ...partnerExamples,
  ...userExamples,
});

/** Lists the actors of a tenant who can call `operation`. */
export function listActorNames(operation) {
  return isOrganisationOperation(operation)
    ? getPermissionRule(operation).organisationTypes
    : ['user'];
}

/** Takes each parameter from the segment before it: `/lab-cases/{id}` gets `ids.labCase`. */
function buildDefaultParams(path, ids) {
  const params = {};
  for (const [, collection, name] of path.matchAll(/([\w-]+)\/\{(\w+)\}/g)) {
    const key = collection
      .replace(/-(\w)/g, (_, letter) => letter.toUpperCase())
      .replace(/s$/, '');
    params[name] = ids[key];
  }
  return params;
}

function buildDefaultBody({ requestBody = undefined }) {
  if (requestBody?.content['multipart/form-data']) {
    const form = new FormData();
    form.set('file', new Blob([PDF_CONTENT]), 'Mona Hassan.pdf');
    return form;
  }
  return requestBody && {};
}

/** Returns a request that succeeds with the actor's own records. */
export function buildExampleRequest(
  operation,
  tenant,
  actorName = listActorNames(operation)[0],
) {
  const { token, ids } = tenant[actorName];
  const example = exampleBuilders
    .map(buildExamples => buildExamples(ids, actorName)[operation.operationId])
    .find(Boolean);
  return {
    operation,
    token,
    body: buildDefaultBody(operation),
    ...example,
    params: { ...buildDefaultParams(operation.path, ids), ...example?.params },
  };
}

function buildUrl({ operation, params = {}, query = {} }, server) {
  const encodedParams = Object.entries(params).map(([name, value]) => [
    name,
    encodeURIComponent(String(value).toWellFormed()),
  ]);
  const path = fillPath(operation.path, Object.fromEntries(encodedParams));
  const url = new URL(`http://127.0.0.1:${server.address().port}${path}`);
  for (const [name, value] of Object.entries(query)) {
    for (const item of [value ?? []].flat()) {
      url.searchParams.append(name, String(item));
    }
  }
  return url;
}

/** Sends `bodyText` in place of `body` when the request has one. */
export async function sendRequest(request, server = defaultServer) {
  const { operation, token, body, bodyText = JSON.stringify(body) } = request;
  const isForm = body instanceof FormData;
  const response = await fetch(buildUrl(request, server), {
    method: operation.method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      'Idempotency-Key': randomUUID(),
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...request.headers,
    },
    body: isForm ? body : bodyText,
  });
  const { ok, status } = response;
  return { ok, status, text: await response.text() };
}

/** Sends a request, and undoes it when it is a successful write. */
export async function sendAndUndoRequest(
  request,
  snapshot,
  server = defaultServer,
) {
  const response = await sendRequest(request, server);
  if (response.ok && request.operation.method !== 'get') {
    await snapshot.restoreState();
  }
  return response;
}
