import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Divider, InfoRow, ListRow } from '../../../components/common';
import { InvoiceBadge } from '../../../components/Invoice/InvoiceBadge';
import { InvoiceBreakdown } from '../../../components/Invoice/InvoiceBreakdown';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { InvoiceDetail } from '../../../services/api/generated';
import { formatInstantDate } from '../../../utils/dates';

export function InvoiceSummary({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { patientId } = invoice;
  return (
    <Card>
      <ListRow
        title={invoice.patientName ?? t('money.deletedPatient')}
        subtitle={formatInstantDate(
          invoice.issuedAt ?? invoice.createdAt,
          organisation.timeZone,
        )}
        trailing={<InvoiceBadge invoice={invoice} />}
        onPress={
          patientId
            ? () =>
                navigation.navigate('PatientDetail', {
                  patientId,
                  tab: 'invoices',
                })
            : undefined
        }
      />
      <InfoRow label={t('money.dentist')} value={invoice.dentistName} />
      <Divider />

      <InvoiceBreakdown invoice={invoice} currencyFormat={organisation} />
    </Card>
  );
}
