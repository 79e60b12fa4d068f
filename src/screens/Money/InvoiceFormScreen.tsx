import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetInvoiceQuery,
  useGetPatientQuery,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { InvoiceForm } from './components/InvoiceForm';

export function InvoiceFormScreen({ route }: RootScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const { id: organisationId } = useOrganisation();
  const { invoiceId, patientId } = route.params;
  const invoiceQuery = useGetInvoiceQuery(
    invoiceId ? { organisationId, id: invoiceId } : skipToken,
  );
  const patientQuery = useGetPatientQuery(
    patientId ? { organisationId, id: patientId } : skipToken,
  );
  const invoice = getAccessibleData(invoiceQuery);
  const patient = getAccessibleData(patientQuery);

  if (invoiceId && !invoice) {
    return <LoadingScreen title={t('money.invoice')} query={invoiceQuery} />;
  }
  if (patientId && !patient) {
    return <LoadingScreen title={t('money.newInvoice')} query={patientQuery} />;
  }
  return <InvoiceForm invoice={invoice} patient={patient} />;
}
