import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../components/common';
import {
  useIssueInvoiceMutation,
  type InvoiceDetail,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { PaymentSheet } from './PaymentSheet';

export function InvoiceActionBar({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [issueInvoice] = useIssueInvoiceMutation();
  const paymentSheet = useDisclosure();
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
          <Button label={t('money.issue')} onPress={handleIssue} />
        </ActionBar>
      )}
      {(status === 'issued' || status === 'partly_paid') && (
        <ActionBar>
          <Button
            icon="cash-outline"
            label={t('money.addPayment')}
            onPress={paymentSheet.open}
          />
        </ActionBar>
      )}
      {paymentSheet.isOpen && (
        <PaymentSheet invoice={invoice} onClose={paymentSheet.close} />
      )}
    </>
  );
}
