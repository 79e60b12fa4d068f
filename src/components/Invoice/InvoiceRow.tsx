import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Invoice } from '../../services/api/generated';
import { tones } from '../../styles';
import { formatShortDate, getLocalDate } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow } from '../common';
import { formatInvoiceStatus, getInvoiceTone } from './invoiceText';

interface InvoiceRowProps {
  invoice: Invoice;
  /** For a screen that already names the patient. */
  isPatientHidden?: boolean;
}

export function InvoiceRow({ invoice, isPatientHidden }: InvoiceRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { timeZone } = organisation;
  const { number, status } = invoice;
  return (
    <DenseRow
      title={
        isPatientHidden
          ? invoice.description
          : (invoice.patientName ?? t('money.deletedPatient'))
      }
      subtitle={joinDetails(
        number && t('money.invoiceNumber', { number }),
        formatShortDate(
          getLocalDate(invoice.issuedAt ?? invoice.createdAt, timeZone),
          timeZone,
        ),
      )}
      value={formatAmount(invoice.total, organisation)}
      caption={
        status === 'partly_paid'
          ? t('instalments.amountLeft', {
              amount: formatAmount(invoice.amountDue, organisation),
            })
          : formatInvoiceStatus(invoice)
      }
      captionColor={tones[getInvoiceTone(invoice)].text}
      onPress={() =>
        navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
      }
    />
  );
}
