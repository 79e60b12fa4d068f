// Runs every write and job while several users hold every read, and uses the responses as the
// oracle for the routes' `reads` and `changes` and for the audiences.
import '../isolation/support/inProcessParser.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { jobs } from '../../src/domains.js';
import { listActorNames, sendRequest } from '../isolation/support/requests.js';
import { takeSnapshot } from '../isolation/support/snapshot.js';
import { createTenant } from '../isolation/support/tenant.js';
import { readBody } from '../support/client.js';
import {
  COMPLETION_TIME,
  deleteAccount,
  deleteOrganisation,
} from '../support/deletion.js';
import { getRun, postStart } from '../support/imports.js';
import { isOrganisationOperation, operations } from '../support/operations.js';
import { clock, runJob, START_TIME } from '../support/server.js';
import { buildEditRequest } from './support/editRequests.js';
import { createObservers, isAllowedForMember } from './support/observers.js';
import { applyFeed, openReads, readOperations } from './support/openReads.js';

/** By operationId, the reads that a write may leave stale. */
const ACCEPTED_STALE_READS = {
  // A plan item gets the id of the draft invoice, and the feed does not report drafts to patients.
  createInvoice: ['guardian listMyPlanItems'],
  // Past orders lose the productId. Only Order again uses it, and the cart checks the catalogue.
  deleteProduct: ['clinic listOrders', 'clinic getOrder'],
};

const tenant = await createTenant();
const observers = await createObservers(tenant);
const observersAtStart = await Promise.all(observers.map(openReads));
const snapshot = await takeSnapshot();

/** A member may read a resource when the permission table allows them a read that declares it first. */
function isReadable(resource, membership) {
  const reads = readOperations.filter(
    read => isOrganisationOperation(read) && read.tags[0] === resource,
  );
  return (
    reads.length === 0 ||
    reads.some(read => isAllowedForMember(read, membership))
  );
}

function isForbidden({ resource, ids }, membership) {
  // A deletion reports every resource without ids. That includes those which the
  // organisation's type lacks, and the invitations that the user has received.
  const concernsOrganisation =
    ids !== null ||
    (resource !== 'invitations' &&
      isReadable(resource, { ...membership, role: 'owner' }));
  return concernsOrganisation && !isReadable(resource, membership);
}

function listForbiddenChanges({ observer: { name, membership }, changes }) {
  return changes
    .filter(change => membership && isForbidden(change, membership))
    .map(({ resource }) => `${name} ${resource}`);
}

/** `changeData` returns the observers with the reads that they held before it. */
function defineFeedTests(changeData, acceptedStaleReads = []) {
  let results;

  beforeAll(async () => {
    clock.setTime(START_TIME);
    const observersBefore = await changeData();
    results = await Promise.all(observersBefore.map(applyFeed));
  });

  afterAll(snapshot.restoreState);

  it('refreshes each read whose response it changes', () => {
    expect(results.flatMap(result => result.staleReads)).toEqual(
      acceptedStaleReads,
    );
  });

  it('names no resource to a member who may not read it', () => {
    expect(results.flatMap(listForbiddenChanges)).toEqual([]);
  });
}

const writes = operations
  .filter(({ method }) => method !== 'get')
  .flatMap(operation =>
    listActorNames(operation)
      // An imaging centre has the routes and audiences of a lab.
      .filter(actorName => actorName !== 'imaging')
      .map(actorName => [operation.operationId, actorName, operation]),
  );

describe.each(writes)('%s by the %s', (operationId, actorName, operation) => {
  defineFeedTests(async () => {
    const request = buildEditRequest(operation, tenant, actorName);
    const { ok, text } = await sendRequest(request);
    expect(ok, text).toBe(true);
    return observersAtStart;
  }, ACCEPTED_STALE_READS[operationId]);
});

async function startImport(member) {
  const listImport = { id: member.ids.import };
  await readBody(postStart(member, listImport));
  return getRun(listImport);
}

const { clinic, lab, store, academy, user } = tenant;

// By COMPLETION_TIME every deadline of the tenant has passed. `arrange` returns the job's payload.
const jobRuns = [
  ...jobs
    .filter(job => job.cron)
    .map(({ name }) => [name, 'after 30 days', COMPLETION_TIME]),
  ['sendAppointmentReminders', 'before a visit', START_TIME],
  ['runImport', 'of patients', START_TIME, () => startImport(clinic)],
  ['runImport', 'of products', START_TIME, () => startImport(store)],
  [
    'cleanUpImports',
    'of a stalled run',
    COMPLETION_TIME,
    () => startImport(clinic),
  ],
  [
    'eraseAccounts',
    'of the dentist',
    COMPLETION_TIME,
    () => deleteAccount(user),
  ],
  ...Object.entries({ clinic, lab, store, academy }).map(([type, owner]) => [
    'eraseOrganisations',
    `of the ${type}`,
    COMPLETION_TIME,
    () => deleteOrganisation(owner),
  ]),
];

describe.each(jobRuns)('the job %s %s', (name, _title, time, arrange) => {
  defineFeedTests(async () => {
    const payload = await arrange?.();
    clock.setTime(time);
    const observersBefore = await Promise.all(observers.map(openReads));
    await runJob(name, payload);
    return observersBefore;
  });
});
