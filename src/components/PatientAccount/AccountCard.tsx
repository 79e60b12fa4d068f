import { useTranslation } from 'react-i18next';
import type { PatientAccount } from '../../services/api/generated';
import {
  formatAmount,
  getCurrencySymbol,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../utils/money';
import { MainFigureCard } from '../common';

interface AccountCardProps {
  account: PatientAccount;
  currencyFormat: CurrencyFormat;
  /** Uses the patient's labels instead of the clinic's. */
  isOwnAccount?: boolean;
}

export function AccountCard({
  account,
  currencyFormat,
  isOwnAccount,
}: AccountCardProps) {
  const { t } = useTranslation();
  const currency = getCurrencySymbol(currencyFormat.currency);
  const hasCredit = isPositiveAmount(account.credit);
  const owedLabel = t(
    isOwnAccount ? 'patientAccount.toPay' : 'patientAccount.owes',
    { currency },
  );
  return (
    <MainFigureCard
      label={hasCredit ? t('patientAccount.credit', { currency }) : owedLabel}
      value={formatAmount(
        hasCredit ? account.credit : account.amountDue,
        currencyFormat,
      )}
      details={[
        {
          label: t('patientAccount.overdue'),
          value: formatAmount(account.overdueAmount, currencyFormat),
        },
        isPositiveAmount(account.deposit) && {
          label: t('patientAccount.deposit'),
          value: formatAmount(account.deposit, currencyFormat),
        },
        {
          label: t('money.paidTotal'),
          value: formatAmount(account.paidTotal, currencyFormat),
        },
      ].filter(detail => detail !== false)}
    />
  );
}
