// Compares what an observer has read with what the server returns now, as the app's cache would.
import { readBody } from '../../support/client.js';
import {
  isOrganisationOperation,
  operations,
} from '../../support/operations.js';
import {
  buildExampleRequest,
  sendRequest,
} from '../../isolation/support/requests.js';
import { isAllowedForMember } from './observers.js';

const PUBLIC_DATA =
  'Any user may read it, so a change has no bounded audience. It loads when its screen gains focus.';

/** The reads that the feed need not keep current, by `operationId` or `observer operationId`. */
const EXEMPT_READS = {
  listExploreListings: PUBLIC_DATA,
  getExploreListing: PUBLIC_DATA,
  listExploreClusters: PUBLIC_DATA,
  getExploreBounds: PUBLIC_DATA,
  listOpenCourses: PUBLIC_DATA,
  listPartners: PUBLIC_DATA,
  listCatalogueProducts: PUBLIC_DATA,
  listCatalogueCategories: PUBLIC_DATA,
  previewLabCasePrice: PUBLIC_DATA,
  'clinic listGroupBuys': PUBLIC_DATA,
  'otherClinic listGroupBuys': PUBLIC_DATA,
  getBookableClinic:
    "A team change would wake all the clinic's patients. Sending the request checks its dentist.",
  listClinicFreeTimes:
    "Each booking would wake all the clinic's patients. The clinic confirms the time that is requested.",
  listAuditEntries: 'Reads add entries too, and a read publishes no change.',
  getOrganisationExportSummary: 'It counts the rows of every table, on demand.',
  getMyExportSummary: 'It counts the rows of every table, on demand.',
  getPagePreviewLink: 'It signs a new link on each call.',
  getPatientDirectory:
    'Its cursor differs on each call. listPatients has the same rows.',
  pollNotifications: 'It is the feed.',
};

/** The reads that are in use in every workspace. */
const ACCOUNT_READS = ['getAccount', 'listInbox'];

export const readOperations = operations.filter(
  ({ method, security, responses }) =>
    method === 'get' &&
    security.length > 0 &&
    responses[200].content['application/json'],
);

function isOpenRead(operation, { name, membership = undefined }) {
  const { operationId } = operation;
  if (EXEMPT_READS[operationId] || EXEMPT_READS[`${name} ${operationId}`]) {
    return false;
  }
  return membership
    ? isAllowedForMember(operation, membership) ||
        ACCOUNT_READS.includes(operationId)
    : !isOrganisationOperation(operation);
}

/** Returns the observer with its cursors and the response of each read that succeeds for it. */
export async function openReads(observer) {
  const { name, user, ids } = observer;
  const actors = { [name]: { token: user.token, ids } };
  const { body: batch } = await user.get('/notifications');
  const reads = await Promise.all(
    readOperations
      .filter(operation => isOpenRead(operation, observer))
      .map(operation => buildExampleRequest(operation, actors, name))
      .map(async request => ({ request, ...(await sendRequest(request)) })),
  );
  return {
    ...observer,
    cursors: { cursor: batch.nextCursor, changeCursor: batch.nextChangeCursor },
    reads: reads.filter(read => read.ok),
  };
}

async function isStale({ request, text }, refreshedResources) {
  if (request.operation.tags.some(tag => refreshedResources.includes(tag))) {
    return false;
  }
  const response = await sendRequest(request);
  // The refreshed account lacks the membership, so the app closes that workspace.
  const isClosed =
    response.status === 403 && refreshedResources.includes('account');
  return !isClosed && response.text !== text;
}

async function listStaleReads({ name, reads }, refreshedResources) {
  const results = await Promise.all(
    reads.map(read => isStale(read, refreshedResources)),
  );
  return reads
    .filter((_, index) => results[index])
    .map(({ request }) => `${name} ${request.operation.operationId}`);
}

/** Returns the `changes` in the observer's feed, and the `staleReads` that changed although the feed did not name them. */
export async function applyFeed(observer) {
  const response = await observer.user.get('/notifications', observer.cursors);
  // A 401 signs the app out, which closes every screen.
  if (response.status === 401) {
    return { observer, changes: [], staleReads: [] };
  }
  const { changes, items } = await readBody(response);
  const resources = changes.map(change => change.resource);
  const staleReads = await listStaleReads(
    observer,
    items.length > 0 ? [...resources, 'notifications'] : resources,
  );
  return { observer, changes, staleReads };
}
