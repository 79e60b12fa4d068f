import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useConfirmPartnerPaymentMutation,
  type PartnerAccount,
  type PartnerPayment,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { needsExpenseAmount } from './accountParty';
import { ExpenseAmountSheet } from './ExpenseAmountSheet';

interface ConfirmPaymentButtonProps {
  account: PartnerAccount;
  payment: PartnerPayment;
  onConfirmed?(): void;
}

export function ConfirmPaymentButton({
  account,
  payment,
  onConfirmed,
}: ConfirmPaymentButtonProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const runAction = useAction();
  const expenseSheet = useDisclosure();
  const [confirmPayment] = useConfirmPartnerPaymentMutation();

  function handleConfirm() {
    return runAction({
      run: () =>
        confirmPayment({
          organisationId: organisation.id,
          partnerId: account.partnerId,
          id: payment.id,
          body: { version: payment.version },
        })
          .unwrap()
          .then(onConfirmed),
      successMessage: t('partnerAccounts.paymentConfirmed'),
    });
  }

  return (
    <>
      <Button
        label={t('partnerAccounts.confirm')}
        onPress={
          needsExpenseAmount(organisation, account)
            ? expenseSheet.open
            : handleConfirm
        }
      />
      {expenseSheet.isOpen && (
        <ExpenseAmountSheet
          account={account}
          payment={payment}
          isConfirmation
          onClose={expenseSheet.close}
        />
      )}
    </>
  );
}
