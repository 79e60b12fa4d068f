import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { jobs } from '../../src/domains.js';
import { readBody } from '../support/client.js';
import { deleteOrganisation } from '../support/deletion.js';
import { downloadExport, getAllText } from '../support/exports.js';
import { listNotifications } from '../support/notifications.js';
import { operations } from '../support/operations.js';
import { clock, queryDatabase, runJob, START_TIME } from '../support/server.js';
import './support/inProcessParser.js';
import { ORGANISATION_TYPES } from './support/permissionTable.js';
import {
  buildExampleRequest,
  listActorNames,
  sendRequest,
} from './support/requests.js';
import { takeSnapshot } from './support/snapshot.js';
import { createTenant } from './support/tenant.js';

// The organisations of a tenant otherwise share one name.
const DELETED_NAME = 'Nile Smile Zamalek';

const ORGANISATION_COLUMNS = [
  'organisation_id',
  'clinic_id',
  'store_id',
  'academy_id',
  'provider_org_id',
  'from_clinic_id',
  'to_org_id',
];

/** These report the deletion itself, and have tests of their own. */
const DELETION_OPERATION_IDS = [
  'listDeletedOrganisations',
  'listInbox',
  'pollNotifications',
];

const DELETION_NOTIFICATION_CODES = [
  'organisation_deleted',
  'appointment_deleted',
  'booking_request_cancelled_by_clinic',
  'course_deleted',
  'case_cancelled',
];

/** The paths of the records of which a partner keeps its side, and of the export that contains them. */
const SHARED_RECORD_PATH =
  /\/(lab-cases|orders|group-buys|price-requests|price-comparisons|partner-accounts|expenses|export)\b/;

const tenant = await createTenant();
const snapshot = await takeSnapshot();

/** Returns a pattern that matches the organisation's name, its id, and the id of any row that refers to it. */
async function buildReferencePattern(organisationId) {
  const columns = await queryDatabase(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = ANY($1) AND table_name IN (
       SELECT table_name FROM information_schema.columns WHERE column_name = 'id' AND data_type = 'uuid'
     )`,
    [ORGANISATION_COLUMNS],
  );
  const queries = columns.map(
    column =>
      `SELECT id FROM ${column.table_name} WHERE ${column.column_name} = $1`,
  );
  const rows = await queryDatabase(queries.join(' UNION '), [organisationId]);
  return new RegExp(
    [DELETED_NAME, organisationId, ...rows.map(row => row.id)].join('|'),
  );
}

function listRequests(actorName) {
  return operations
    .filter(operation => listActorNames(operation).includes(actorName))
    .map(operation => buildExampleRequest(operation, tenant, actorName));
}

function listReadRequests(actorName) {
  return listRequests(actorName).filter(
    ({ operation }) =>
      operation.method === 'get' &&
      !DELETION_OPERATION_IDS.includes(operation.operationId),
  );
}

describe.each(ORGANISATION_TYPES)('a deleted %s', type => {
  const owner = tenant[type];
  // The tenant's user is a member and a linked patient of the clinic, and a participant of the academy.
  const userRequests = listReadRequests('user').flatMap(request => [
    request,
    { ...request, token: owner.token },
  ]);
  const partnerRequests = ORGANISATION_TYPES.filter(
    otherType => otherType !== type,
  ).flatMap(listReadRequests);
  let referencePattern;

  /** Returns the operationId of each request that succeeds with a reference to the organisation in its path or response. */
  async function listExposingOperationIds(requests) {
    const operationIds = [];
    for (const request of requests) {
      const { ok, text } = await sendRequest(request);
      if (ok && referencePattern.test(JSON.stringify(request.params) + text)) {
        operationIds.push(request.operation.operationId);
      }
    }
    return operationIds;
  }

  async function listUnexpectedNotifications() {
    const notifications = [
      ...(await listNotifications(tenant.user)),
      ...(await listNotifications(owner.user)),
    ];
    return notifications.filter(
      notification =>
        referencePattern.test(JSON.stringify(notification)) &&
        !DELETION_NOTIFICATION_CODES.includes(notification.code),
    );
  }

  beforeAll(async () => {
    clock.setTime(START_TIME);
    await readBody(owner.patch('', { name: DELETED_NAME }));
    referencePattern = await buildReferencePattern(owner.id);
    // Shows that the check below can detect the organisation.
    expect(await listExposingOperationIds(userRequests)).toContain(
      'getAccount',
    );
    await deleteOrganisation(owner);
  });

  afterAll(snapshot.restoreState);

  it('refuses every operation to its owner', async () => {
    for (const request of listRequests(type)) {
      const { status } = await sendRequest(request);

      expect.soft(status, request.operation.operationId).toBe(403);
    }
  });

  it('appears in no read of its members, linked patients or participants', async () => {
    expect(await listExposingOperationIds(userRequests)).toEqual([]);
  });

  it("appears in no user's export", async () => {
    const archives = [
      await downloadExport(tenant.user),
      await downloadExport(owner.user),
    ];

    // The notifications report the deletion itself.
    const texts = archives.map(archive =>
      getAllText({ ...archive, 'notifications.csv': '' }),
    );
    expect(texts.join()).not.toMatch(referencePattern);
  });

  it('appears to other organisations only in the records that they share with it', async () => {
    const requests = partnerRequests.filter(
      ({ operation }) => !SHARED_RECORD_PATH.test(operation.path),
    );

    expect(await listExposingOperationIds(requests)).toEqual([]);
  });

  it('appears in no notification except those about its deletion', async () => {
    expect(await listUnexpectedNotifications()).toEqual([]);
  });

  it('causes no notification from any scheduled job before its erasure', async () => {
    for (const days of [0, 1, 6, 22]) {
      clock.advanceTime({ days });
      for (const { name } of jobs.filter(job => job.cron)) {
        await runJob(name);
      }
    }

    expect(await listUnexpectedNotifications()).toEqual([]);
  });
});

it.each([
  ['clinic', 'lab', `/lab-cases/${tenant.lab.ids.labCase}`],
  ['clinic', 'store', `/orders/${tenant.store.ids.order}`],
  ['lab', 'clinic', `/lab-cases/${tenant.lab.ids.labCase}`],
  ['imaging', 'clinic', `/lab-cases/${tenant.imaging.ids.labCase}`],
  ['store', 'clinic', `/orders/${tenant.store.ids.order}`],
])(
  'keeps the record that a deleted %s shares with a %s readable',
  async (deletedType, partnerType, path) => {
    onTestFinished(snapshot.restoreState);
    await deleteOrganisation(tenant[deletedType]);

    const response = await tenant[partnerType].get(path);

    expect(response.status).toBe(200);
  },
);
