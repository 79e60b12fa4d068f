import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Divider, InfoRow } from '../../../components/common';
import type {
  ClinicEarnings,
  DentistCommission,
} from '../../../services/api/generated';
import { formatAmount, type CurrencyFormat } from '../../../utils/money';
import { deductsLabCosts, type CommissionViewer } from './commissionText';

export interface CommissionBreakdownProps {
  viewer: CommissionViewer;
  figures: ClinicEarnings | DentistCommission;
  currencyFormat: CurrencyFormat;
}

/** The rows from the money collected to the balance. Those that do not apply are left out. */
export function CommissionBreakdown({
  viewer,
  figures,
  currencyFormat,
}: CommissionBreakdownProps) {
  const { t } = useTranslation();
  const {
    terms,
    collected,
    labCost,
    earned,
    openingBalance,
    paidOut,
    balance,
  } = figures;

  function formatUnlessZero(amount: Big.BigSource): string | undefined {
    return new Big(amount).eq(0)
      ? undefined
      : formatAmount(amount, currencyFormat);
  }

  return (
    <>
      {(terms || viewer === 'owner') && (
        <InfoRow
          label={t(`commission.${viewer}.collected`)}
          value={formatAmount(collected, currencyFormat)}
        />
      )}
      {deductsLabCosts(terms) && (
        <InfoRow
          label={t('commission.labCosts')}
          value={formatUnlessZero(new Big(labCost).neg())}
        />
      )}
      {terms && (
        <InfoRow
          label={t(`commission.${viewer}.share`)}
          value={formatAmount(earned, currencyFormat)}
        />
      )}
      <InfoRow
        label={t('commission.broughtForward')}
        value={formatUnlessZero(openingBalance)}
      />
      <InfoRow
        label={t(`commission.${viewer}.paidOut`)}
        value={formatUnlessZero(new Big(paidOut).neg())}
      />
      {(terms || viewer === 'dentist' || !new Big(balance).eq(0)) && (
        <>
          {terms && <Divider />}
          <InfoRow
            label={t('commission.owed')}
            value={formatAmount(balance, currencyFormat)}
            valueColor="primary"
          />
        </>
      )}
    </>
  );
}
