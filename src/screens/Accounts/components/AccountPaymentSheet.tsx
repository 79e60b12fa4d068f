import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  DeleteRow,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { PAYMENT_METHOD_ICONS } from '../../../components/Payment/paymentMethods';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useDeletePartnerPaymentMutation,
  type PartnerAccount,
  type PartnerPayment,
  type PartnerPaymentAction,
  type PartnerPaymentStatus,
} from '../../../services/api/generated';
import type { ColorName } from '../../../styles';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getAccountParty } from './accountParty';
import { ConfirmPaymentButton } from './ConfirmPaymentButton';
import { DisputeSheet } from './DisputeSheet';
import { EditPaymentSheet } from './EditPaymentSheet';
import { ExpenseAmountSheet } from './ExpenseAmountSheet';

interface AccountPaymentSheetProps {
  account: PartnerAccount;
  payment: PartnerPayment;
  onClose(): void;
}

const STATUS_COLORS: Record<PartnerPaymentStatus, ColorName> = {
  unconfirmed: 'warning',
  confirmed: 'success',
  disputed: 'danger',
};

/** A payment's details, with the actions that the viewer's party has. */
export function AccountPaymentSheet({
  account,
  payment,
  onClose,
}: AccountPaymentSheetProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [deletePayment] = useDeletePartnerPaymentMutation();
  const [openAction, setOpenAction] = useState<PartnerPaymentAction>();
  const { id, status, expenseAmount, allowedActions } = payment;
  const amount = formatMoney(payment.amount, account);
  const date = formatDate(payment.date);
  const name = formatPartnerName(account.partnerName);
  const sheetProps = {
    account,
    payment,
    onClose: () => setOpenAction(undefined),
  };
  const deletionSentences = [
    t('partnerAccounts.deletion.message', { amount, date }),
    expenseAmount && t('partnerAccounts.deletion.withExpense'),
    account.isShared && t('partnerAccounts.deletion.withNotice', { name }),
  ];
  return (
    <>
      <BottomSheet
        title={t('partnerAccounts.paymentOf', { amount })}
        footer={
          allowedActions.includes('confirm') && (
            <ConfirmPaymentButton
              account={account}
              payment={payment}
              onConfirmed={onClose}
            />
          )
        }
        onClose={onClose}
      >
        <InfoRow
          icon="calendar-outline"
          label={t('common.date')}
          value={date}
        />
        <InfoRow
          icon={PAYMENT_METHOD_ICONS[payment.method]}
          label={t('money.method')}
          value={t(`money.methods.${payment.method}`)}
        />
        <InfoRow
          icon="create-outline"
          label={t('partnerAccounts.recordedBy')}
          value={
            payment.recordedBy === getAccountParty(organisation)
              ? organisation.name
              : name
          }
        />
        {account.isShared && (
          <InfoRow
            icon="checkmark-done-outline"
            label={t('partnerAccounts.status')}
            value={t(`partnerAccounts.statuses.${status}`)}
            valueColor={STATUS_COLORS[status]}
          />
        )}
        <InfoRow
          icon="chatbubble-outline"
          label={t('money.reason')}
          value={payment.disputeReason}
        />
        <InfoRow
          icon="wallet-outline"
          label={t('partnerAccounts.inExpenses')}
          value={expenseAmount && formatMoney(expenseAmount, organisation)}
        />
        {allowedActions.includes('dispute') && (
          <ListRow
            icon="alert-circle-outline"
            title={t('partnerAccounts.dispute.title')}
            onPress={() => setOpenAction('dispute')}
          />
        )}
        {allowedActions.includes('edit') && (
          <ListRow
            icon="pencil-outline"
            title={t('money.correctPayment')}
            onPress={() => setOpenAction('edit')}
          />
        )}
        {allowedActions.includes('editExpense') && (
          <ListRow
            icon="pencil-outline"
            title={t('partnerAccounts.editExpense')}
            onPress={() => setOpenAction('editExpense')}
          />
        )}
        {allowedActions.includes('delete') && (
          <DeleteRow
            title={t('partnerAccounts.deletePayment')}
            message={deletionSentences.filter(Boolean).join(' ')}
            successMessage={t('partnerAccounts.deletion.done')}
            onDelete={() =>
              deletePayment({
                organisationId: organisation.id,
                partnerId: account.partnerId,
                id,
              })
                .unwrap()
                .then(onClose)
            }
          />
        )}
      </BottomSheet>
      {openAction === 'dispute' && (
        <DisputeSheet {...sheetProps} onSaved={onClose} />
      )}
      {openAction === 'edit' && (
        <EditPaymentSheet {...sheetProps} onSaved={onClose} />
      )}
      {openAction === 'editExpense' && <ExpenseAmountSheet {...sheetProps} />}
    </>
  );
}
