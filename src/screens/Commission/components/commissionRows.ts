import Big from 'big.js';
import type { DenseRowProps } from '../../../components/common';
import {
  formatCaseReference,
  formatChargedWork,
} from '../../../components/LabCase/chargedCaseText';
import type {
  CommissionCollection,
  CommissionLabCost,
  Payout,
} from '../../../services/api/generated';
import { formatDate, formatInstantDate } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import {
  formatAmount,
  formatMoney,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export type CommissionRow = DenseRowProps & {
  id: string;
  sectionTitle: string;
};

type ClinicFormat = CurrencyFormat & { timeZone: string };

/** A row can be pressed when its handler is given. */
export interface CommissionRowHandlers {
  onOpenPayout?(payout: Payout): void;
  onOpenLabCost?(cost: CommissionLabCost): void;
  /** Returns the handler of the row, if it has one. */
  getCollectionHandler?(
    collection: CommissionCollection,
  ): (() => void) | undefined;
}

export function buildPayoutRow(
  payout: Payout,
  clinic: ClinicFormat,
  { onOpenPayout }: CommissionRowHandlers,
): CommissionRow {
  return {
    id: payout.id,
    sectionTitle: i18n.t('commission.payouts'),
    title: i18n.t('commission.payout.name'),
    subtitle: formatDate(payout.date, 'dayAndMonth'),
    value: formatAmount(new Big(payout.amount).neg(), clinic),
    valueColor: 'success',
    onPress: onOpenPayout && (() => onOpenPayout(payout)),
  };
}

export function buildLabCostRow(
  cost: CommissionLabCost,
  clinic: ClinicFormat,
  { onOpenLabCost }: CommissionRowHandlers,
): CommissionRow {
  const { labCase, deliveredAt, amount, needsAmount } = cost;
  return {
    id: labCase.id,
    sectionTitle: i18n.t('commission.labCosts'),
    title: formatChargedWork(labCase),
    subtitle: joinDetails(
      deliveredAt &&
        formatInstantDate(deliveredAt, clinic.timeZone, 'dayAndMonth'),
      formatCaseReference(labCase),
    ),
    alert: needsAmount ? i18n.t('commission.cost.needed') : undefined,
    value: amount ? formatAmount(new Big(amount).neg(), clinic) : undefined,
    caption:
      cost.currency === clinic.currency
        ? undefined
        : formatMoney(cost.price, cost),
    onPress: onOpenLabCost && (() => onOpenLabCost(cost)),
  };
}

export function buildCollectionRow(
  collection: CommissionCollection,
  clinic: ClinicFormat,
  { getCollectionHandler }: CommissionRowHandlers,
): CommissionRow {
  const { id, patientName, description, allocatedAt, amount } = collection;
  const isReturned = !isPositiveAmount(amount);
  return {
    id,
    sectionTitle: i18n.t('commission.collections'),
    title:
      patientName ??
      i18n.t('money.invoiceNumber', { number: collection.invoiceNumber }),
    subtitle: joinDetails(
      formatInstantDate(allocatedAt, clinic.timeZone, 'dayAndMonth'),
      description,
    ),
    value: formatAmount(amount, clinic),
    valueColor: isReturned ? 'danger' : 'text',
    caption: isReturned ? i18n.t('commission.returned') : undefined,
    onPress: getCollectionHandler?.(collection),
  };
}
