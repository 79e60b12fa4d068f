import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/DialogContext';
import { useOrganisation } from '../../contexts/SessionContext';
import { formatMoney } from '../../utils/money';

/** The returned function resolves to whether `amount` may be recorded. It asks only when that exceeds `amountDue`. */
export function useOverpaymentConfirmation() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const requestConfirmation = useConfirmation();

  return async (amount: string, amountDue: Big): Promise<boolean> => {
    const credit = new Big(amount).minus(amountDue);
    return (
      credit.lte(0) ||
      requestConfirmation({
        title: t('money.overpayment.title'),
        message: t('money.overpayment.message', {
          amount: formatMoney(amount, organisation),
          credit: formatMoney(credit, organisation),
        }),
        confirmLabel: t('money.overpayment.confirm'),
        cancelLabel: t('money.overpayment.cancel'),
      })
    );
  };
}
