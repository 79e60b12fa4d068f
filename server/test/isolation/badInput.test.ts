import './support/inProcessParser.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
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
import { matchesOpenApiSchemas } from './support/requestValidation.js';
import { takeSnapshot } from './support/snapshot.js';
import { createTenant } from './support/tenant.js';

const RUN_COUNT = Number(process.env.BAD_INPUT_RUN_COUNT ?? 5);

const UNPARSABLE_BODIES = {
  truncated: { bodyText: '{"name":' },
  'falsely compressed': {
    bodyText: '{}',
    headers: { 'Content-Encoding': 'gzip' },
  },
};

const UNKNOWN_FIELD_BODIES = {
  'deeply nested': {
    bodyText: `{"extra":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  },
  'with a __proto__ key': { bodyText: '{"__proto__":{"toString":1}}' },
};

const NON_JSON_BODIES = {
  'plain text': { bodyText: '{}', headers: { 'Content-Type': 'text/plain' } },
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

/**
 * Excludes ids, so that a request still refers to the example's records, and waitSeconds, so that a
 * long poll returns at once.
 */
function listGeneratedFields(operation) {
  return listVariedFields(operation).filter(
    ({ name, schema }) =>
      !['object', 'array'].includes(schema.type) &&
      schema.format !== 'uuid' &&
      name !== 'query.waitSeconds',
  );
}

function getStatusClass({ status }) {
  return `${Math.floor(status / 100)}xx`;
}

/** A request that matches openapi.json can still break a business rule. Any other is certainly invalid. */
function listExpectedStatusClasses(request) {
  return matchesOpenApiSchemas(request) ? ['2xx', '4xx'] : ['4xx'];
}

/**
 * Returns whether `request` succeeds twice in a row. Such a write needs no snapshot restore, which is
 * slow, before the next.
 */
async function isRepeatable(request) {
  await sendRequest(request);
  const { ok } = await sendRequest(request);
  await snapshot.restoreState();
  return ok;
}

it.each(operations.filter(operation => listVariedFields(operation).length > 0))(
  '$operationId returns 4xx for an invalid value in one field, and no 5xx for an edge value',
  async operation => {
    const example = buildExampleRequest(operation, tenant);
    const keepsWrites = operation.requestBody && (await isRepeatable(example));

    for (const field of listVariedFields(operation)) {
      for (const value of listBadValues(field)) {
        const request = replaceValue(example, field.path, value);
        // A new status can make the record read-only.
        const response =
          keepsWrites && field.name !== 'body.status'
            ? await sendRequest(request)
            : await sendAndUndoRequest(request, snapshot);

        expect
          .soft(
            getStatusClass(response),
            `${field.name} = ${JSON.stringify(value)}`,
          )
          .toBeOneOf(listExpectedStatusClasses(request));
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
  '$operationId returns no 5xx for generated values in several fields, and 4xx when they are invalid',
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

          const response = await sendAndUndoRequest(request, snapshot);

          expect(getStatusClass(response)).toBeOneOf(
            listExpectedStatusClasses(request),
          );
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
);

describe.each(operations.filter(({ requestBody }) => requestBody))(
  '$operationId',
  operation => {
    const request = { ...buildExampleRequest(operation, tenant), body: {} };

    it('returns 400 for a body that cannot be parsed', async () => {
      for (const [label, body] of Object.entries(UNPARSABLE_BODIES)) {
        const { status } = await sendRequest({ ...request, ...body });

        expect.soft(status, label).toBe(400);
      }
    });

    it('returns no 5xx for a body without a known JSON field, and 4xx when it requires one', async () => {
      const bodies = { ...UNKNOWN_FIELD_BODIES, ...NON_JSON_BODIES };
      for (const [label, body] of Object.entries(bodies)) {
        const response = await sendAndUndoRequest(
          { ...request, ...body },
          snapshot,
        );

        expect
          .soft(getStatusClass(response), label)
          .toBeOneOf(listExpectedStatusClasses(request));
      }
    });
  },
);

it.each(operations.filter(({ method }) => method === 'patch'))(
  '$operationId returns 422 for a body that has only unknown fields',
  async operation => {
    const example = buildExampleRequest(operation, tenant);
    const bodies = {
      ...UNKNOWN_FIELD_BODIES,
      'with a version': { bodyText: '{"version":1,"extra":1}' },
    };

    for (const [label, body] of Object.entries(bodies)) {
      const { status } = await sendAndUndoRequest(
        { ...example, ...body },
        snapshot,
      );

      expect.soft(status, label).toBe(422);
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
