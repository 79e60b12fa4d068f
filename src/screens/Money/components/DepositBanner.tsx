import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useApplyDepositMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { formatMoney, getLesserAmount } from '../../../utils/money';

/** Offers to cover the invoice from the patient's deposit. */
export function DepositBanner({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const organisation = useOrganisation();
  const [applyDeposit] = useApplyDepositMutation();
  const { id, number, version, patientDeposit } = invoice;
  const amount = getLesserAmount(patientDeposit, invoice.amountDue);

  function handleApply() {
    return runAction({
      confirmation: {
        title: t('patientAccount.useDeposit'),
        message: t('patientAccount.useDepositMessage', {
          amount: formatMoney(amount, organisation),
          number,
        }),
        confirmLabel: t('patientAccount.useDeposit'),
      },
      run: () =>
        applyDeposit({
          organisationId: organisation.id,
          id,
          body: { amount: amount.toFixed(), version },
        }).unwrap(),
      successMessage: t('patientAccount.depositUsed'),
    });
  }

  return (
    <Banner
      tone="info"
      icon="lock-closed-outline"
      message={t('patientAccount.depositHeld', {
        amount: formatMoney(patientDeposit, organisation),
      })}
      action={{ label: t('patientAccount.useDeposit'), onPress: handleApply }}
    />
  );
}
