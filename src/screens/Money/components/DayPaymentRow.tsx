import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DenseRow } from '../../../components/common';
import { isRefund } from '../../../components/Payment/paymentForm';
import { PAYMENT_METHOD_ICONS } from '../../../components/Payment/paymentMethods';
import {
  formatPaymentKind,
  formatPaymentTime,
} from '../../../components/Payment/paymentText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { ReportPayment } from '../../../services/api/generated';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';

export function DayPaymentRow({ payment }: { payment: ReportPayment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { patientId } = payment;
  const invoiceId = payment.invoiceId ?? payment.allocations[0]?.invoiceId;

  function openPayment() {
    if (invoiceId) {
      navigation.navigate('InvoiceDetail', { invoiceId });
    } else if (patientId) {
      navigation.navigate('PatientDetail', { patientId, tab: 'invoices' });
    }
  }

  return (
    <DenseRow
      icon={PAYMENT_METHOD_ICONS[payment.method]}
      title={payment.patientName ?? t('money.deletedPatient')}
      subtitle={joinDetails(
        formatPaymentTime(payment, organisation.timeZone),
        t('reports.recordedBy', {
          name: formatUserName(payment.recordedByName),
        }),
      )}
      value={formatAmount(payment.amount, organisation)}
      valueColor={isRefund(payment) ? 'danger' : 'text'}
      caption={formatPaymentKind(payment)}
      onPress={invoiceId || patientId ? openPayment : undefined}
    />
  );
}
