import { expect, it } from 'vitest';
import { addTestMember, createTestOrganisation } from '../support/accounts.js';
import { isOrganisationOperation, operations } from '../support/operations.js';
import {
  getPermissionRule,
  listedOperationIds,
  ORGANISATION_TYPES,
} from './support/permissionTable.js';
import { sendAndUndoRequest } from './support/requests.js';
import { takeSnapshot } from './support/snapshot.js';

async function createMembers(type) {
  const owner = await createTestOrganisation({ type });
  const members = [{ type, role: 'owner', client: owner }];
  const otherRoles =
    type === 'clinic' ? ['frontdesk', 'dentist', 'staff'] : ['staff'];
  for (const role of otherRoles) {
    members.push({ type, role, client: await addTestMember(owner, role) });
  }
  return members;
}

const members = (
  await Promise.all(ORGANISATION_TYPES.map(createMembers))
).flat();
const snapshot = await takeSnapshot();
const organisationOperations = operations.filter(isOrganisationOperation);

function isAllowedByTable(operation, { type, role }) {
  const { organisationTypes, clinicRoles, partnerRoles } =
    getPermissionRule(operation);
  const roles = type === 'clinic' ? clinicRoles : partnerRoles;
  return organisationTypes.includes(type) && roles.includes(role);
}

/** The request has no body and random ids, so an authorised member can get a 404 or a 422. */
async function isAllowedByServer(operation, { client }) {
  const { status, text } = await sendAndUndoRequest(
    {
      operation,
      token: client.user.token,
      params: { organisationId: client.id },
    },
    snapshot,
  );
  expect(status === 401 || status >= 500, text).toBe(false);
  return status !== 403;
}

it.each(organisationOperations)(
  '$operationId allows exactly the roles and organisation types of the permission table',
  async operation => {
    const actual = {};
    const expected = {};
    for (const member of members) {
      const name = `${member.type} ${member.role}`;
      expected[name] = isAllowedByTable(operation, member);
      actual[name] = await isAllowedByServer(operation, member);
    }

    expect(actual).toEqual(expected);
  },
);

it('lists each organisation operation once in the permission table', () => {
  const operationIds = organisationOperations.map(
    ({ operationId }) => operationId,
  );

  expect(listedOperationIds.toSorted()).toEqual(operationIds.toSorted());
});

it('needs a token for everything but health, sign-in and the public pages', () => {
  const publicPaths = operations
    .filter(({ security }) => security.length === 0)
    .map(({ path }) => path);

  expect(publicPaths.toSorted()).toEqual([
    '/account-deletion',
    '/assets/{name}',
    '/auth/channels',
    '/auth/code',
    '/auth/verify',
    '/d/{slug}',
    '/d/{slug}/photos/{fileId}',
    '/health',
    '/page-previews/{token}',
    '/page-previews/{token}/photos/{fileId}',
    '/privacy',
    '/robots.txt',
    '/sitemap.xml',
  ]);
});
