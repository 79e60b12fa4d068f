import './support/inProcessParser.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { operations } from '../support/operations.js';
import {
  createValueArbitrary,
  listBadValues,
  SEED,
} from './support/badValues.js';
import {
  listInputFields,
  replaceValue,
  replaceValues,
} from './support/inputFields.js';
import {
  buildExampleRequest,
  sendAndUndoRequest,
  sendRequest,
} from './support/requests.js';
import { takeSnapshot } from './support/snapshot.js';
import { createTenant } from './support/tenant.js';

const RUN_COUNT = Number(process.env.BAD_INPUT_RUN_COUNT ?? 5);

const MALFORMED_BODIES = {
  truncated: { bodyText: '{"name":' },
  'deeply nested': {
    bodyText: `{"extra":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  },
  'with a __proto__ key': { bodyText: '{"__proto__":{"toString":1}}' },
  'of another media type': {
    bodyText: '{}',
    headers: { 'Content-Type': 'text/plain' },
  },
  'falsely compressed': {
    bodyText: '{}',
    headers: { 'Content-Encoding': 'gzip' },
  },
  'an incomplete form': {
    bodyText:
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n1',
    headers: { 'Content-Type': 'multipart/form-data; boundary=x' },
  },
};

const tenant = await createTenant();
const snapshot = await takeSnapshot();

function listVariedFields(operation) {
  return listInputFields(operation).filter(
    ({ name, path }) =>
      path[0] !== 'headers' && name !== 'params.organisationId',
  );
}

/** Keeps the ids of the example, so that a request reaches its records, and never makes a poll wait. */
function listGeneratedFields(operation) {
  return listVariedFields(operation).filter(
    ({ name, schema }) =>
      !['object', 'array'].includes(schema.type) &&
      schema.format !== 'uuid' &&
      name !== 'query.waitSeconds',
  );
}

async function getStatus(request) {
  const { status } = await sendAndUndoRequest(request, snapshot);
  return status;
}

/** Undoing a write is slow, and one that succeeds twice in a row need not be undone before the next. */
async function isRepeatable(request) {
  await sendRequest(request);
  const { ok } = await sendRequest(request);
  await snapshot.restoreState();
  return ok;
}

it.each(operations.filter(operation => listVariedFields(operation).length > 0))(
  '$operationId gives no server error for a bad value in one field',
  async operation => {
    const example = buildExampleRequest(operation, tenant);
    const keepsWrites = operation.requestBody && (await isRepeatable(example));

    for (const field of listVariedFields(operation)) {
      for (const value of listBadValues(field)) {
        const request = replaceValue(example, field.path, value);
        // A new status can make the record read-only.
        const { status } =
          keepsWrites && field.name !== 'body.status'
            ? await sendRequest(request)
            : await sendAndUndoRequest(request, snapshot);

        expect
          .soft(status, `${field.name} = ${JSON.stringify(value)}`)
          .toBeLessThan(500);
      }
    }
    if (keepsWrites) {
      await snapshot.restoreState();
    }
  },
);

it.each(
  operations.filter(operation => listGeneratedFields(operation).length > 0),
)(
  '$operationId gives no server error for generated values in several fields',
  async operation => {
    const example = buildExampleRequest(operation, tenant);
    const changeArbitraries = listGeneratedFields(operation).map(
      ({ path, schema }) =>
        createValueArbitrary(schema).map(value => ({ path, value })),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(...changeArbitraries), {
          minLength: 2,
          maxLength: 4,
        }),
        async changes => {
          const request = replaceValues(example, changes, ({ value }) => value);

          expect(await getStatus(request)).toBeLessThan(500);
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
);

it.each(operations.filter(({ requestBody }) => requestBody))(
  '$operationId gives no server error for a malformed body',
  async operation => {
    const example = buildExampleRequest(operation, tenant);

    for (const [label, malformedBody] of Object.entries(MALFORMED_BODIES)) {
      const status = await getStatus({
        ...example,
        body: undefined,
        ...malformedBody,
      });

      expect.soft(status, label).toBeLessThan(500);
    }
  },
);

it.each(
  operations.filter(
    ({ requestBody }) => requestBody?.content['application/json'],
  ),
)('$operationId returns 413 for a body over 256 KB', async operation => {
  const { status } = await sendRequest({
    ...buildExampleRequest(operation, tenant),
    bodyText: '{}'.padEnd(256 * 1024 + 1),
  });

  expect(status).toBe(413);
});
