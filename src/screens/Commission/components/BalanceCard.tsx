import { useTranslation } from 'react-i18next';
import { MainFigureCard } from '../../../components/common';
import type { ClinicEarnings } from '../../../services/api/generated';
import {
  formatAmount,
  getCurrencySymbol,
  sumAmounts,
  type CurrencyFormat,
} from '../../../utils/money';
import type { CommissionViewer } from './commissionText';

type Figures = Pick<
  ClinicEarnings,
  'balance' | 'earned' | 'paidOut' | 'openingBalance'
>;

interface BalanceCardProps {
  viewer: CommissionViewer;
  /** The card shows their sums, so all must be in `currencyFormat`. */
  items: Figures[];
  currencyFormat: CurrencyFormat;
}

export function BalanceCard({
  viewer,
  items,
  currencyFormat,
}: BalanceCardProps) {
  const { t } = useTranslation();

  function formatSum(name: keyof Figures): string {
    return formatAmount(
      sumAmounts(items.map(item => item[name])),
      currencyFormat,
    );
  }

  return (
    <MainFigureCard
      label={t(`commission.${viewer}.balance`, {
        currency: getCurrencySymbol(currencyFormat.currency),
      })}
      value={formatSum('balance')}
      details={[
        { label: t('commission.earned'), value: formatSum('earned') },
        {
          label: t(`commission.${viewer}.paidOut`),
          value: formatSum('paidOut'),
        },
        {
          label: t('commission.broughtForward'),
          value: formatSum('openingBalance'),
        },
      ]}
    />
  );
}
