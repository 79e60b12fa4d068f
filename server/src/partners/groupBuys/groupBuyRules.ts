import type { MemberContext } from '../../context.js';
import { listAllowedActions } from '../../http/allowedActions.js';
import type { GroupBuy } from './groupBuys.schemas.js';

/** False from the deadline on, even before the job has ended the group buy. */
export function isGroupBuyActive(
  { endedAt, deadline }: GroupBuy,
  now: Date,
): boolean {
  return endedAt === null && new Date(deadline) > now;
}

export function hasFixedTerms({ clinicCount }: GroupBuy): boolean {
  return clinicCount > 0;
}

/** The quantity of a reached group buy must not fall below its minimum, because the other clinics depend on it. */
export function hasFixedJoins({ status }: GroupBuy): boolean {
  return status !== 'open';
}

export function addGroupBuyActions(
  { organisation, now }: MemberContext,
  groupBuy: GroupBuy,
) {
  const isStore = organisation.id === groupBuy.storeId;
  const isActive = isGroupBuyActive(groupBuy, now);
  const hasJoined = groupBuy.ownQty !== null;
  const canChangeJoin = hasJoined && isActive && !hasFixedJoins(groupBuy);
  const allowedActions = listAllowedActions({
    edit: isStore && isActive && !hasFixedTerms(groupBuy),
    delete: isStore && !hasFixedTerms(groupBuy),
    close: isStore && groupBuy.endedAt === null,
    join: !isStore && !hasJoined && isActive,
    changeQty: canChangeJoin,
    withdraw: canChangeJoin,
  });
  return { ...groupBuy, allowedActions };
}
