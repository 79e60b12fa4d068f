import './support/inProcessParser.js';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createClient } from '../support/client.js';
import { operations } from '../support/operations.js';
import {
  codeSender,
  queryDatabase,
  startTestServer,
} from '../support/server.js';
import {
  getValue,
  listInputFields,
  replaceValues,
} from './support/inputFields.js';
import { buildExampleRequest, sendAndUndoRequest } from './support/requests.js';
import { takeSnapshot } from './support/snapshot.js';
import { createTenant } from './support/tenant.js';

// A shorter value, such as an amount, can occur in a stack trace by chance.
const MIN_PRIVATE_VALUE_LENGTH = 6;

const tenant = await createTenant();
const snapshot = await takeSnapshot();
const requests = operations.map(operation =>
  buildExampleRequest(operation, tenant),
);

let logEntries = [];
const server = await startTestServer({
  logger: createLogger('trace', {
    write: line => logEntries.push(JSON.parse(line)),
  }),
});

beforeEach(() => {
  logEntries = [];
});

/** The fields of the request that hold free text, a date or a position. */
function listPrivateFields(request) {
  return listInputFields(request.operation).filter(
    ({ path, schema }) =>
      ['string', 'number'].includes(schema.type) &&
      !schema.enum &&
      schema.format !== 'uuid' &&
      String(getValue(request, path) ?? '').length >= MIN_PRIVATE_VALUE_LENGTH,
  );
}

function listPrivateValues() {
  return [
    ...requests.map(request => request.token),
    ...requests.flatMap(request =>
      listPrivateFields(request).map(({ path }) =>
        String(getValue(request, path)),
      ),
    ),
    ...codeSender.send.mock.calls.flatMap(([{ destination, code }]) => [
      destination,
      code,
    ]),
  ];
}

/** Ignores case, and the plus sign of a phone number. */
function listLoggedPrivateValues() {
  const logText = JSON.stringify(
    logEntries.map(({ time, pid, hostname, requestId, ...entry }) => entry),
  ).toLowerCase();
  return listPrivateValues().filter(value =>
    logText.includes(value.toLowerCase().replace(/^\+/, '')),
  );
}

async function sendRequests(sentRequests) {
  for (const request of sentRequests) {
    await sendAndUndoRequest(request, snapshot, server);
  }
}

function listLoggedStatuses() {
  return logEntries.map(entry => entry.status);
}

/** Makes each write to `table` fail with an error that quotes the row. */
async function addFailingConstraint(table, condition) {
  await queryDatabase(
    `ALTER TABLE ${table} ADD CONSTRAINT failing_check CHECK (${condition}) NOT VALID`,
  );
  onTestFinished(() =>
    queryDatabase(`ALTER TABLE ${table} DROP CONSTRAINT failing_check`),
  );
}

it('counts tokens, codes, phone numbers, search text and health data as private', () => {
  const { token, destination, ids } = tenant.user;

  expect(listPrivateValues()).toEqual(
    expect.arrayContaining([
      token,
      destination,
      ids.pagePreview,
      ids.signInCode,
      ids.linkCode,
      'Hassan',
      'Penicillin',
      '30.0444',
    ]),
  );
});

it('logs no private value of a successful request', async () => {
  await sendRequests(requests);

  expect(listLoggedStatuses()).toContain(201);
  expect(listLoggedPrivateValues()).toEqual([]);
});

it('logs no private value of a request with an invalid token', async () => {
  await sendRequests(
    requests.map(request => ({ ...request, token: `${request.token}x` })),
  );

  expect(listLoggedStatuses()).toContain(401);
  expect(listLoggedPrivateValues()).toEqual([]);
});

it('logs no private value of a request with invalid fields', async () => {
  await sendRequests(
    requests
      .filter(request => listPrivateFields(request).length > 0)
      .map(request =>
        replaceValues(
          request,
          listPrivateFields(request),
          ({ path }) => `${getValue(request, path)}\0`,
        ),
      ),
  );

  expect(listLoggedStatuses()).toContain(422);
  expect(listLoggedPrivateValues()).toEqual([]);
});

it('logs no private value of a body that is not JSON', async () => {
  await sendRequests(
    requests
      .filter(request => request.body)
      .map(request => ({
        ...request,
        bodyText: `${JSON.stringify(request.body)},`,
      })),
  );

  expect(listLoggedStatuses()).toContain(400);
  expect(listLoggedPrivateValues()).toEqual([]);
});

it.each([
  { property: 'detail', condition: 'false' },
  { property: 'message', condition: 'allergies[1]::integer > 0' },
])(
  'logs no health data from the $property of a database error',
  async ({ condition }) => {
    await addFailingConstraint('health_files', condition);
    const request = requests.find(
      ({ operation }) => operation.operationId === 'updateHealthFile',
    );

    await sendAndUndoRequest(request, snapshot, server);

    expect(logEntries).toContainEqual(
      expect.objectContaining({ msg: 'request failed' }),
    );
    expect(listLoggedPrivateValues()).toEqual([]);
  },
);

it('logs neither the destination nor the code that a failed delivery quotes', async () => {
  codeSender.send.mockImplementationOnce(async ({ destination, text }) => {
    throw new Error(`550 <${destination.toUpperCase()}> rejected: ${text}`);
  });

  await createClient({ server }).post('/auth/code', {
    channel: 'email',
    destination: 'mona@example.com',
  });

  expect(logEntries).toContainEqual(
    expect.objectContaining({ msg: 'code delivery failed' }),
  );
  expect(listLoggedPrivateValues()).toEqual([]);
});
