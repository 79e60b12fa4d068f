import './support/inProcessParser.js';
import { expect, it } from 'vitest';
import { routes } from '../../src/domains.js';
import { operations } from '../support/operations.js';
import { queryDatabase } from '../support/server.js';
import { buildExampleRequest, sendAndUndoRequest } from './support/requests.js';
import { takeSnapshot } from './support/snapshot.js';
import { createTenant } from './support/tenant.js';

// The PATCH and PUT operations that take no version.
const EXEMPTION_REASONS = {
  changeDestination:
    'It sets one value, which the user has just proved with a code.',
  setOrganisationCoverPhoto:
    'It moves one photo to the front, and keeps those added meanwhile.',
};

// The tables whose statements advance the version themselves.
const TABLES_WITHOUT_TRIGGER = [
  'commission_terms',
  'health_files',
  'invoices',
  'patient_accounts',
  'payments',
  'visit_notes',
  'write_offs',
];

const UNKNOWN_VERSION = 9999;

const tenant = await createTenant();
const snapshot = await takeSnapshot();

function takesVersion({ operationId }) {
  const { body } = routes.find(route => route.operationId === operationId);
  return body?.shape?.version !== undefined;
}

it('takes a version in every PATCH and PUT that is not exempt', () => {
  const unversionedIds = operations
    .filter(({ method }) => method === 'patch' || method === 'put')
    .filter(operation => !takesVersion(operation))
    .map(({ operationId }) => operationId);

  expect(unversionedIds.toSorted()).toEqual(
    Object.keys(EXEMPTION_REASONS).toSorted(),
  );
});

it.each(operations.filter(takesVersion))(
  '$operationId refuses a stale version',
  async operation => {
    const request = buildExampleRequest(operation, tenant);
    const body = { ...request.body, version: UNKNOWN_VERSION };

    const { status, text } = await sendAndUndoRequest(
      { ...request, body },
      snapshot,
    );

    expect(status, text).toBe(409);
    expect(JSON.parse(text).code).toBe('stale_version');
  },
);

it('advances every version column with a trigger, unless its table is listed', async () => {
  const tables = await queryDatabase(`
    SELECT table_name FROM information_schema.tables
    JOIN information_schema.columns USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = 'version'
    EXCEPT SELECT event_object_table FROM information_schema.triggers WHERE trigger_name = 'advance_version'
    ORDER BY 1`);

  expect(tables.map(table => table.table_name)).toEqual(TABLES_WITHOUT_TRIGGER);
});
