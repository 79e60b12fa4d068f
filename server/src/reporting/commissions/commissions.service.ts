import Big from 'big.js';
import type { Context, MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { getMonthRange } from '../../shared/time.js';
import { listCollections } from './collections.repository.js';
import { listCommissionDentists } from './commissionDentists.repository.js';
import {
  computeCommissionFigures,
  getLastMonthTotals,
  type CommissionHistory,
} from './commissionFigures.js';
import type {
  CommissionClinic,
  CommissionDetail,
  CommissionEntries,
  CommissionReport,
} from './commissions.schemas.js';
import { listClinicTerms } from './commissionTerms.repository.js';
import { listLabCosts } from './labCosts.repository.js';
import {
  getCurrentMonth,
  listCommissionMonths,
} from './monthTotals.service.js';
import { listPayouts, listPayoutTotals } from './payouts.repository.js';

export async function readCommissionHistory(
  context: Context,
  clinic: CommissionClinic,
  month = getCurrentMonth(context, clinic),
): Promise<CommissionHistory> {
  const [terms, months, payoutTotals] = await Promise.all([
    listClinicTerms(context.db, clinic.id),
    listCommissionMonths(context, clinic, month),
    listPayoutTotals(context.db, clinic.id, month),
  ]);
  return {
    month,
    fractionDigits: clinic.fractionDigits,
    terms,
    months,
    payoutTotals,
  };
}

export async function listCommissionEntries(
  { db }: Context,
  clinic: CommissionClinic,
  dentistUserId: string,
  month: string,
): Promise<CommissionEntries> {
  const range = getMonthRange(month, clinic.timeZone);
  const [collections, labCosts, payouts] = await Promise.all([
    listCollections(db, clinic, dentistUserId, range),
    listLabCosts(db, clinic, dentistUserId, range),
    listPayouts(db, clinic.id, dentistUserId, month),
  ]);
  return { collections, labCosts, payouts };
}

/** Includes everyone with collected money in the month, so that the items and the unassigned rest sum to the allocations. */
export async function getCommissionReport(
  context: MemberContext,
  month: string | undefined,
): Promise<CommissionReport> {
  const { db, organisation: clinic } = context;
  const history = await readCommissionHistory(context, clinic, month);
  const totals = getLastMonthTotals(history);
  const dentists = await listCommissionDentists(
    db,
    clinic.id,
    totals.flatMap(row => row.dentistUserId ?? []),
  );
  const unassignedTotals = totals.find(row => row.dentistUserId === null);
  return {
    month: history.month,
    items: dentists.map(dentist => ({
      ...dentist,
      ...computeCommissionFigures(history, dentist.dentistUserId),
    })),
    unassignedCollected: new Big(unassignedTotals?.collected ?? 0).toFixed(
      clinic.fractionDigits,
    ),
  };
}

export async function getCommissionDetail(
  context: MemberContext,
  dentistUserId: string,
  month = getCurrentMonth(context, context.organisation),
): Promise<CommissionDetail> {
  const [{ items }, entries] = await Promise.all([
    getCommissionReport(context, month),
    listCommissionEntries(context, context.organisation, dentistUserId, month),
  ]);
  const commission = items.find(item => item.dentistUserId === dentistUserId);
  return { ...requireFound(commission, 'dentist'), ...entries };
}
