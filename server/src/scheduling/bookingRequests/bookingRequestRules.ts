import type { MemberContext } from '../../context.js';
import {
  canWriteRecords,
  listAllowedActions,
} from '../../http/allowedActions.js';
import type {
  BookingRequest,
  MyBookingRequest,
} from './bookingRequests.schemas.js';
import { STATUS_TRANSITIONS } from './requestStatus.js';

export function addBookingRequestActions(
  context: MemberContext,
  request: BookingRequest,
) {
  const nextStatuses = canWriteRecords(context)
    ? STATUS_TRANSITIONS[request.status]
    : [];
  const allowedActions = listAllowedActions({
    accept: nextStatuses.includes('confirmed'),
    decline: nextStatuses.includes('declined'),
  });
  return { ...request, allowedActions };
}

export function addMyBookingRequestActions(request: MyBookingRequest) {
  const nextStatuses = STATUS_TRANSITIONS[request.status];
  const allowedActions = listAllowedActions({
    edit: nextStatuses.includes('requested'),
    cancel: nextStatuses.includes('cancelled'),
  });
  return { ...request, allowedActions };
}
