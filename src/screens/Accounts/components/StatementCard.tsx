import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { MainFigureCard } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PartnerStatement } from '../../../services/api/generated';
import { formatAmount, getCurrencySymbol } from '../../../utils/money';
import { getAccountParty } from './accountParty';

interface StatementCardProps {
  statement: PartnerStatement;
  isCurrentMonth: boolean;
}

export function StatementCard({
  statement,
  isCurrentMonth,
}: StatementCardProps) {
  const { t } = useTranslation();
  const party = getAccountParty(useOrganisation());
  const currency = getCurrencySymbol(statement.currency);
  const balance = new Big(statement.closingBalance);
  const debtLabel = isCurrentMonth
    ? t(`partnerAccounts.${party}.owed`, { currency })
    : t('partnerAccounts.owedAtMonthEnd', { currency });
  const details = [
    ['opening', statement.openingBalance],
    ['charges', statement.chargeTotal],
    ['credits', new Big(statement.creditTotal).neg()],
    ['paid', new Big(statement.paymentTotal).neg()],
  ] as const;
  return (
    <MainFigureCard
      label={
        balance.lt(0)
          ? t('partnerAccounts.creditBalance', { currency })
          : debtLabel
      }
      value={formatAmount(balance.abs(), statement)}
      details={details.map(([name, amount]) => ({
        label: t(`partnerAccounts.totals.${name}`),
        value: formatAmount(amount, statement),
      }))}
    />
  );
}
