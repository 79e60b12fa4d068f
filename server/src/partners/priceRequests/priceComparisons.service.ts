import { lockOrganisation } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { assertCurrentVersion } from '../../http/versions.js';
import type { Partner } from '../partners/partners.schemas.js';
import { resolvePartnerField } from '../partners/partners.service.js';
import * as repository from './priceComparisons.repository.js';
import { isDescriptionFixed } from './priceRequestRules.js';
import {
  countOpenRequests,
  insertPriceRequest,
  listComparedRequests,
} from './priceRequests.repository.js';
import type {
  NewPriceComparison,
  NewPriceRequest,
  PriceComparison,
  PriceComparisonChanges,
  PriceRequest,
} from './priceRequests.schemas.js';
import {
  getPriceRequest,
  notifyRequestedPartner,
  withdrawPriceRequest,
} from './priceRequests.service.js';

const MAX_OPEN_REQUEST_COUNT = 50;

async function assertBelowOpenRequestLimit(
  context: MemberContext,
  partner: Partner,
): Promise<void> {
  await lockOrganisation(context);
  const openCount = await countOpenRequests(
    context.db,
    context.organisation.id,
    partner.id,
  );
  if (openCount >= MAX_OPEN_REQUEST_COUNT) {
    throw new ConflictError(
      'price_request_limit_reached',
      `open price requests to one partner are limited to ${MAX_OPEN_REQUEST_COUNT}`,
      { limit: MAX_OPEN_REQUEST_COUNT, name: partner.name },
    );
  }
}

async function sendPriceRequest(
  context: MemberContext,
  comparisonId: string,
  partner: Partner,
): Promise<PriceRequest> {
  await assertBelowOpenRequestLimit(context, partner);
  const id = await insertPriceRequest(context.db, comparisonId, partner);
  const request = await getPriceRequest(context, id);
  await notifyRequestedPartner(context, request, 'received');
  return request;
}

async function lockPriceComparison(
  context: MemberContext,
  id: string,
): Promise<PriceComparison> {
  await repository.lockComparison(context.db, context.organisation.id, id);
  return getPriceComparison(context, id);
}

export async function listPriceComparisons(
  { db, organisation }: MemberContext,
  query: PageQuery,
): Promise<Page<PriceComparison>> {
  const { items, nextCursor } = await repository.listComparisons(
    db,
    organisation.id,
    query,
  );
  const requests = await listComparedRequests(
    db,
    items.map(comparison => comparison.id),
  );
  return {
    items: items.map(comparison => ({
      ...comparison,
      requests: requests.filter(
        request => request.comparisonId === comparison.id,
      ),
    })),
    nextCursor,
  };
}

export async function getPriceComparison(
  { db, organisation }: MemberContext,
  id: string,
): Promise<PriceComparison> {
  const comparison = requireFound(
    await repository.findComparison(db, organisation.id, id),
    'price comparison',
  );
  return { ...comparison, requests: await listComparedRequests(db, [id]) };
}

/** Creates a comparison with a single request, and returns that request. */
export async function createPriceRequest(
  context: MemberContext,
  { toOrgId, description }: NewPriceRequest,
): Promise<PriceRequest> {
  const { db, organisation, now } = context;
  const partner = await resolvePartnerField(context, 'toOrgId', toOrgId);
  const { id } = await repository.insertComparison(
    db,
    organisation.id,
    description,
    now,
  );
  return sendPriceRequest(context, id, partner);
}

export async function createPriceComparison(
  context: MemberContext,
  { toOrgIds, description }: NewPriceComparison,
): Promise<PriceComparison> {
  const { db, organisation, now } = context;
  const { id } = await repository.insertComparison(
    db,
    organisation.id,
    description,
    now,
  );
  for (const toOrgId of new Set(toOrgIds)) {
    const partner = await resolvePartnerField(context, 'toOrgIds', toOrgId);
    await sendPriceRequest(context, id, partner);
  }
  return getPriceComparison(context, id);
}

export async function updatePriceComparison(
  context: MemberContext,
  id: string,
  { description, version }: PriceComparisonChanges,
): Promise<PriceComparison> {
  const comparison = await lockPriceComparison(context, id);
  if (isDescriptionFixed(comparison)) {
    throw new ConflictError(
      'price_request_answered',
      'description can change only while every request is open',
    );
  }
  assertCurrentVersion(comparison, version);
  if (description === comparison.description) {
    return comparison;
  }
  await repository.updateDescription(context.db, id, description);
  for (const request of comparison.requests) {
    await notifyRequestedPartner(context, request, 'edited');
  }
  return getPriceComparison(context, id);
}

/** The comparison is deleted with its last request. */
export async function deletePriceComparison(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { requests } = await lockPriceComparison(context, id);
  for (const request of requests) {
    await withdrawPriceRequest(context, request.id);
  }
}
