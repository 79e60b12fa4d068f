import Big from 'big.js';
import {
  deleteRecordNotifications,
  notifyMembers,
} from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import {
  assertTransition,
  ConflictError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import type { Order } from '../orders/orders.schemas.js';
import { placeOrder } from '../orders/orders.service.js';
import {
  deleteComparisonIfEmpty,
  lockComparison,
} from './priceComparisons.repository.js';
import {
  isQuoteAccepted,
  PRICE_REQUEST_TRANSITIONS,
} from './priceRequestRules.js';
import * as repository from './priceRequests.repository.js';
import type {
  PriceRequest,
  PriceRequestOutcome,
  QuoteInput,
} from './priceRequests.schemas.js';

/** Sends the partner the notification `price_request_<activity>`. */
export function notifyRequestedPartner(
  context: MemberContext,
  request: PriceRequest,
  activity: 'received' | 'edited' | 'withdrawn' | PriceRequestOutcome,
): Promise<void> {
  return notifyMembers(context, request.toOrgId, 'operations.manage', {
    code: `price_request_${activity}`,
    recordId: request.id,
    params: { partnerName: request.clinicName },
  });
}

/** Throws a 404 unless the organisation sent or received the request. */
export async function getPriceRequest(
  { db, organisation }: MemberContext,
  id: string,
): Promise<PriceRequest> {
  return requireFound(
    await repository.findPriceRequest(db, organisation.id, id),
    'price request',
  );
}

export async function lockPriceRequest(
  context: MemberContext,
  id: string,
): Promise<PriceRequest> {
  const { fromClinicId, comparisonId } = await getPriceRequest(context, id);
  await lockComparison(context.db, fromClinicId, comparisonId);
  // Reads the row again, because the previous holder of the lock may have changed it.
  return getPriceRequest(context, id);
}

async function closePriceRequest(
  context: MemberContext,
  request: PriceRequest,
  outcome: PriceRequestOutcome,
  { version }: Decision,
): Promise<PriceRequest> {
  assertTransition(PRICE_REQUEST_TRANSITIONS, request.status, 'closed');
  assertCurrentVersion(request, version);
  await repository.updateOutcome(context.db, request.id, outcome);
  await notifyRequestedPartner(context, request, outcome);
  return getPriceRequest(context, request.id);
}

export async function quotePriceRequest(
  context: MemberContext,
  id: string,
  quote: QuoteInput,
): Promise<PriceRequest> {
  const request = await lockPriceRequest(context, id);
  assertTransition(PRICE_REQUEST_TRANSITIONS, request.status, 'quoted');
  assertCurrentVersion(request, quote.version);
  await repository.updateQuote(context.db, id, {
    quotePrice: parseAmountField(
      'quotePrice',
      quote.quotePrice,
      request.fractionDigits,
    ),
    leadDays: quote.leadDays,
    note: quote.note ?? request.note,
  });
  await notifyMembers(context, request.fromClinicId, 'operations.manage', {
    code:
      request.status === 'open'
        ? 'price_request_quoted'
        : 'price_request_revised',
    recordId: id,
    params: {
      partnerName: request.partnerName,
      comparisonId: request.comparisonId,
    },
  });
  return getPriceRequest(context, id);
}

async function declineOtherRequests(
  context: MemberContext,
  comparisonId: string,
): Promise<void> {
  const requests = await repository.listComparedRequests(context.db, [
    comparisonId,
  ]);
  for (const request of requests.filter(({ status }) => status !== 'closed')) {
    await closePriceRequest(context, request, 'declined', {});
    await publishChange(context, {
      resources: ['priceRequests'],
      recordId: request.id,
    });
  }
}

function orderQuotedGoods(
  context: MemberContext,
  request: PriceRequest,
  unitPrice: string,
): Promise<Order> {
  return placeOrder(context, {
    storeId: request.toOrgId,
    clinicId: request.fromClinicId,
    priceRequestId: request.id,
    currency: request.currency,
    fractionDigits: request.fractionDigits,
    lines: [
      {
        productId: null,
        sku: '',
        name: request.description,
        qty: 1,
        unitPrice,
      },
    ],
    note: '',
  });
}

/**
 * Declines the other requests of the comparison, and turns a store's quote into an order.
 * Throws a 409 when a field of `expectedQuote` differs from the current quote.
 */
export async function acceptQuote(
  context: MemberContext,
  id: string,
  expectedQuote: Partial<QuoteInput>,
): Promise<PriceRequest> {
  const request = await lockPriceRequest(context, id);
  if (request.quotePrice === null) {
    throw new ConflictError(
      'illegal_transition',
      'a request without a quote cannot be accepted',
    );
  }
  const {
    quotePrice = request.quotePrice,
    leadDays = request.leadDays,
    note = request.note,
  } = expectedQuote;
  if (
    !new Big(quotePrice).eq(request.quotePrice) ||
    leadDays !== request.leadDays ||
    note !== request.note
  ) {
    throw new ConflictError(
      'quote_changed',
      'quotePrice, leadDays or note differs from the current quote',
    );
  }
  await closePriceRequest(context, request, 'accepted', expectedQuote);
  await declineOtherRequests(context, request.comparisonId);
  if (request.partnerType === 'store') {
    await orderQuotedGoods(context, request, request.quotePrice);
  }
  return getPriceRequest(context, id);
}

export async function declinePriceRequest(
  context: MemberContext,
  id: string,
  decision: Decision,
): Promise<PriceRequest> {
  return closePriceRequest(
    context,
    await lockPriceRequest(context, id),
    'declined',
    decision,
  );
}

export async function withdrawPriceRequest(
  context: MemberContext,
  id: string,
): Promise<void> {
  const request = await lockPriceRequest(context, id);
  if (isQuoteAccepted(request)) {
    throw new ConflictError(
      'quote_accepted',
      'a request with an accepted quote cannot be deleted',
    );
  }
  await repository.deletePriceRequest(context.db, id);
  await deleteComparisonIfEmpty(context.db, request.comparisonId);
  await deleteRecordNotifications(context, [id]);
  if (request.status !== 'closed') {
    await notifyRequestedPartner(context, request, 'withdrawn');
  }
}
