import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components/common';
import { isRefund } from '../../../components/Payment/paymentForm';
import { PAYMENT_METHOD_ICONS } from '../../../components/Payment/paymentMethods';
import {
  formatPaymentKind,
  formatPaymentTime,
} from '../../../components/Payment/paymentText';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { ReportPayment } from '../../../services/api/generated';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';

export function DayPaymentCard({ payment }: { payment: ReportPayment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { invoiceId } = payment;
  const { timeZone } = organisation;
  const details = joinDetails(
    formatPaymentKind(payment),
    formatPaymentTime(payment, timeZone),
  );
  return (
    <Card
      onPress={
        invoiceId
          ? () => navigation.navigate('InvoiceDetail', { invoiceId })
          : undefined
      }
    >
      <ListRow
        icon={PAYMENT_METHOD_ICONS[payment.method]}
        title={payment.patientName ?? t('money.deletedPatient')}
        subtitle={`${details}\n${t('reports.recordedBy', { name: formatUserName(payment.recordedByName) })}`}
        maxLineCount={2}
        value={formatMoney(payment.amount, organisation)}
        valueColor={isRefund(payment) ? 'danger' : 'text'}
      />
    </Card>
  );
}
