import './support/inProcessParser.js';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFailed } from 'vitest';
import { operations } from '../support/operations.js';
import { queryDatabase } from '../support/server.js';
import {
  getValue,
  listIdFields,
  replaceValues,
} from './support/inputFields.js';
import { ORGANISATION_TYPES } from './support/permissionTable.js';
import {
  buildExampleRequest,
  listActorNames,
  sendAndUndoRequest,
  sendRequest,
} from './support/requests.js';
import { takeSnapshot } from './support/snapshot.js';
import { createTenant } from './support/tenant.js';

/** The operations that an actor may call on any published organisation. They are tested with an unpublished one. */
const DISCOVERY_OPERATION_IDS = {
  clinic: [
    'getPartner',
    'createLabCase',
    'createPriceRequest',
    'createPriceComparison',
    'listCatalogueProducts',
    'listCatalogueCategories',
    'previewLabCasePrice',
    'downloadProductPhoto',
    'createOrder',
    'getGroupBuy',
    'joinGroupBuy',
    'withdrawFromGroupBuy',
  ],
  store: ['downloadProductPhoto'],
  user: [
    'getExploreListing',
    'downloadOrganisationPhoto',
    'listOpenCourses',
    'getCourseListing',
    'createEnrolment',
  ],
};

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const EXAMPLE_HINT = 'complete its example in test/isolation/support';

const ownTenant = await createTenant();
const otherTenant = await createTenant();
const snapshot = await takeSnapshot();

/** Leaves the versions unchanged, so that the rows equal the snapshot once they are published again. */
async function setOtherTenantPublished(isPublished) {
  await queryDatabase(
    'ALTER TABLE organisations DISABLE TRIGGER advance_version',
  );
  await queryDatabase(
    'UPDATE organisations SET published = $1 WHERE id = ANY($2) AND published <> $1',
    [isPublished, ORGANISATION_TYPES.map(type => otherTenant[type].id)],
  );
  await queryDatabase(
    'ALTER TABLE organisations ENABLE TRIGGER advance_version',
  );
}

async function sendWithIds(request, fields, getId) {
  const response = await sendRequest(replaceValues(request, fields, getId));
  return { ...response, text: response.text.replace(UUID, '<id>') };
}

/** Replaces each id of the example in turn, and then all of them: with the other tenant's, and with unknown ones. */
async function sendForeignIds(operation, actorName) {
  const request = buildExampleRequest(operation, ownTenant, actorName);
  const otherRequest = buildExampleRequest(operation, otherTenant, actorName);
  const idFields = listIdFields(operation).filter(({ path }) =>
    getValue(request, path),
  );
  const fieldSets = idFields.map(field => [field]);
  if (idFields.length > 1) {
    fieldSets.push(idFields);
  }
  const isDiscovery = DISCOVERY_OPERATION_IDS[actorName]?.includes(
    operation.operationId,
  );
  await setOtherTenantPublished(!isDiscovery);
  const attempts = [];
  for (const fields of fieldSets) {
    attempts.push({
      label: `${actorName} with a foreign ${fields.map(({ name }) => name).join(', ')}`,
      isFilter: fields.every(({ path }) => path[0] === 'query'),
      foreignResponse: await sendWithIds(request, fields, ({ path }) =>
        getValue(otherRequest, path),
      ),
      unknownResponse: await sendWithIds(request, fields, () => randomUUID()),
    });
  }
  await setOtherTenantPublished(true);
  return attempts;
}

describe("with the caller's own records", () => {
  // Reading a health file writes to the audit log.
  afterAll(snapshot.restoreState);

  it.each(operations)('$operationId succeeds', async operation => {
    for (const actorName of listActorNames(operation)) {
      const request = buildExampleRequest(operation, ownTenant, actorName);

      const { ok, text } = await sendAndUndoRequest(request, snapshot);

      expect(ok, `as ${actorName}: ${text}; ${EXAMPLE_HINT}`).toBe(true);
    }
  });
});

describe.each(
  operations.filter(operation => listIdFields(operation).length > 0),
)('$operationId', operation => {
  it('has an example for each of its ids', () => {
    const requests = listActorNames(operation).map(actorName =>
      buildExampleRequest(operation, ownTenant, actorName),
    );

    const unsetNames = listIdFields(operation)
      .filter(({ path }) => !requests.some(request => getValue(request, path)))
      .map(({ name }) => name);

    expect(unsetNames, EXAMPLE_HINT).toEqual([]);
  });

  it("treats another tenant's ids as ids that do not exist", async () => {
    onTestFailed(snapshot.restoreState);

    for (const actorName of listActorNames(operation)) {
      for (const attempt of await sendForeignIds(operation, actorName)) {
        const { label, isFilter, foreignResponse, unknownResponse } = attempt;
        expect(foreignResponse, label).toEqual(unknownResponse);
        expect(foreignResponse.status, label).toBeOneOf(
          isFilter ? [200] : [403, 404, 422],
        );
      }
    }

    const changedTables = await snapshot.listChangedTables();
    expect(
      changedTables.filter(name => name !== 'public.rate_limit_counters'),
    ).toEqual([]);
  });
});
