import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns } from '../../../components/common';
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
  const [issueInvoice] = useIssueInvoiceMutation();
  const paymentSheet = useDisclosure();
  const refundSheet = useDisclosure();
  const { id, clinicId, status, version, allowedActions } = invoice;

  function handleIssue() {
    return runAction({
      run: () =>
        issueInvoice({
          organisationId: clinicId,
          id,
          body: { version },
        }).unwrap(),
      successMessage: t('money.issued'),
    });
  }

  return (
    <>
      {allowedActions.includes('issue') && (
        <ActionBar>
          <Columns>
            <Button
              variant="outline"
              label={t('common.edit')}
              isDisabled={isRefetching}
              onPress={() =>
                navigation.navigate('InvoiceForm', { invoiceId: id })
              }
            />
            <Button label={t('money.issue')} onPress={handleIssue} />
          </Columns>
        </ActionBar>
      )}
      {allowedActions.includes('pay') && (
        <ActionBar>
          <Columns>
            <Button
              variant="outline"
              label={t('money.sections.instalments')}
              isDisabled={isRefetching}
              onPress={() =>
                navigation.navigate('InstalmentForm', { invoiceId: id })
              }
            />
            <Button
              label={t('money.addPayment')}
              isDisabled={isRefetching}
              onPress={paymentSheet.open}
            />
          </Columns>
        </ActionBar>
      )}
      {status === 'void' && allowedActions.includes('refund') && (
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
