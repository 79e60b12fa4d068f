import type { MemberContext } from '../../context.js';
import {
  canWriteRecords,
  listAllowedActions,
} from '../../http/allowedActions.js';
import { ConflictError } from '../../http/errors.js';
import type { Estimate } from './estimates.schemas.js';

function isAccepted({ acceptedAt }: Estimate): boolean {
  return acceptedAt !== null;
}

function isDiscountInvoiced(estimate: Estimate): boolean {
  return isAccepted(estimate) && estimate.hasInvoicedItems;
}

export function assertEstimateEditable(estimate: Estimate): void {
  if (isAccepted(estimate)) {
    throw new ConflictError(
      'illegal_transition',
      `estimate ${estimate.id} was accepted at ${estimate.acceptedAt}`,
    );
  }
}

export function assertEstimateAcceptable(estimate: Estimate): void {
  assertEstimateEditable(estimate);
  if (estimate.status === 'outdated') {
    throw new ConflictError(
      'estimate_outdated',
      `a plan item of estimate ${estimate.id} has been changed, cancelled, deleted or invoiced`,
    );
  }
}

export function assertEstimateDeletable(estimate: Estimate): void {
  if (isDiscountInvoiced(estimate)) {
    throw new ConflictError(
      'estimate_invoiced',
      `a plan item of the accepted estimate ${estimate.id} is on an invoice`,
    );
  }
}

export function addEstimateActions(context: MemberContext, estimate: Estimate) {
  const canWrite = canWriteRecords(context);
  const allowedActions = listAllowedActions({
    edit: canWrite && !isAccepted(estimate),
    accept: canWrite && estimate.status === 'open',
    delete: canWrite && !isDiscountInvoiced(estimate),
  });
  return { ...estimate, allowedActions };
}
