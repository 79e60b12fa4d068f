import type { OrganisationSettings } from '../../accounts/index.js';
import { listAllowedActions } from '../../http/allowedActions.js';
import type {
  PriceComparison,
  PriceRequest,
  PriceRequestStatus,
} from './priceRequests.schemas.js';

export const PRICE_REQUEST_TRANSITIONS: Record<
  PriceRequestStatus,
  PriceRequestStatus[]
> = {
  open: ['quoted', 'closed'],
  quoted: ['quoted', 'closed'],
  closed: [],
};

export function isQuoteAccepted({ outcome }: PriceRequest): boolean {
  return outcome === 'accepted';
}

export function isDescriptionFixed({ requests }: PriceComparison): boolean {
  return requests.some(request => request.status !== 'open');
}

/** Every member who can read a price request can act on it, so only their party matters. */
export function addPriceRequestActions(
  viewer: OrganisationSettings,
  request: PriceRequest,
) {
  const { status } = request;
  const isClinic = viewer.id === request.fromClinicId;
  const nextStatuses = PRICE_REQUEST_TRANSITIONS[status];
  const canAnswerQuote =
    isClinic && request.quotePrice !== null && nextStatuses.includes('closed');
  const allowedActions = listAllowedActions({
    quote: !isClinic && nextStatuses.includes('quoted'),
    accept: canAnswerQuote,
    decline: canAnswerQuote,
    withdraw: isClinic && status === 'open',
    sendCase:
      isClinic && isQuoteAccepted(request) && request.partnerType !== 'store',
  });
  return { ...request, allowedActions };
}

export function addComparisonActions(
  clinic: OrganisationSettings,
  comparison: PriceComparison,
) {
  return {
    ...comparison,
    requests: comparison.requests.map(request =>
      addPriceRequestActions(clinic, request),
    ),
    allowedActions: listAllowedActions({
      edit: !isDescriptionFixed(comparison),
      delete: !comparison.requests.some(isQuoteAccepted),
    }),
  };
}
