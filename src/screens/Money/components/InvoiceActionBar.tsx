import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns } from '../../../components/common';
import { getOverpaidAmount } from '../../../components/Payment/paymentForm';
import { usePermission } from '../../../contexts/SessionContext';
import {
  useIssueInvoiceMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { PaymentSheet } from './PaymentSheet';
import { RefundSheet } from './RefundSheet';

interface InvoiceActionBarProps {
  invoice: InvoiceDetail;
  /** Disables the forms, which would otherwise open with amounts from before the last save. */
  isRefetching: boolean;
}

export function InvoiceActionBar({
  invoice,
  isRefetching,
}: InvoiceActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const canRefund = usePermission('organisation.administer');
  const [issueInvoice] = useIssueInvoiceMutation();
  const paymentSheet = useDisclosure();
  const refundSheet = useDisclosure();
  const { id, clinicId, status } = invoice;

  function handleIssue() {
    return runAction({
      run: () => issueInvoice({ organisationId: clinicId, id }).unwrap(),
      successMessage: t('money.issued'),
    });
  }

  return (
    <>
      {status === 'draft' && (
        <ActionBar>
          <Columns>
            <Button
              variant="outline"
              label={t('common.edit')}
              isDisabled={isRefetching}
              onPress={() => navigation.navigate('InvoiceForm', { invoice })}
            />
            <Button label={t('money.issue')} onPress={handleIssue} />
          </Columns>
        </ActionBar>
      )}
      {(status === 'issued' || status === 'partly_paid') && (
        <ActionBar>
          <Columns>
            <Button
              variant="outline"
              label={t('money.sections.instalments')}
              isDisabled={isRefetching}
              onPress={() => navigation.navigate('InstalmentForm', { invoice })}
            />
            <Button
              label={t('money.addPayment')}
              isDisabled={isRefetching}
              onPress={paymentSheet.open}
            />
          </Columns>
        </ActionBar>
      )}
      {canRefund && getOverpaidAmount(invoice) && (
        <ActionBar>
          <Button
            variant="outline"
            icon="arrow-undo-outline"
            label={t('money.recordRefund')}
            isDisabled={isRefetching}
            onPress={refundSheet.open}
          />
        </ActionBar>
      )}
      {paymentSheet.isOpen && (
        <PaymentSheet invoice={invoice} onClose={paymentSheet.close} />
      )}
      {refundSheet.isOpen && (
        <RefundSheet invoice={invoice} onClose={refundSheet.close} />
      )}
    </>
  );
}
