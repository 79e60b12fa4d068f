import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  FormScreen,
  LoadingScreen,
} from '../../components/common';
import { formatCaseNumber } from '../../components/LabCase/caseText';
import { PartnerLoader } from '../../components/Partner/PartnerLoader';
import {
  PatientField,
  type PatientReference,
} from '../../components/Patient/PatientField';
import { formatQuote } from '../../components/PriceRequest/quoteText';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useCreateLabCaseMutation,
  useGetLabCaseQuery,
  useGetPatientQuery,
  useGetPriceRequestQuery,
  type LabCaseDetail,
  type Partner,
  type PriceRequest,
} from '../../services/api/generated';
import { isAwaitingData } from '../../services/api/queryStatus';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { getToday } from '../../utils/dates';
import {
  EMPTY_CASE_VALUES,
  getCaseBody,
  getCaseValues,
  getProviderValues,
  getQuoteValues,
  getResentValues,
  type CaseValues,
} from './components/caseForm';
import { PrescriptionFields } from './components/PrescriptionFields';
import { ProviderFields } from './components/ProviderFields';

interface NewCaseFormProps extends Pick<
  RootScreenProps<'CaseForm'>,
  'navigation'
> {
  provider?: Partner;
  patient?: PatientReference;
  original?: LabCaseDetail;
  quote?: PriceRequest;
}

function NewCaseForm({
  navigation,
  provider,
  patient,
  original,
  quote,
}: NewCaseFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [createLabCase] = useCreateLabCaseMutation();

  const form = useApiForm<CaseValues>({
    defaultValues: {
      ...EMPTY_CASE_VALUES,
      ...(patient && { patient }),
      ...(provider && getProviderValues(provider)),
      ...(quote && getQuoteValues(quote, getToday(timeZone))),
      ...(original && getCaseValues(original)),
      ...(original?.status === 'cancelled' && getResentValues(original)),
    },
    fieldNames: {
      attachmentFileIds: 'attachments',
      // A quote fixes the provider, so that field is not on screen.
      ...(!quote && { providerOrgId: 'provider' }),
    },
    async onSubmit(values, idempotency) {
      const labCase = await createLabCase({
        organisationId,
        ...idempotency,
        body: {
          ...getCaseBody(values),
          kind: values.kind,
          patientId: values.patient.id,
          providerOrgId: values.isExternal ? undefined : values.provider.id,
          remakeOfCaseId: original?.id,
          priceRequestId: quote?.id,
        },
      }).unwrap();
      navigation.replace('CaseDetail', { caseId: labCase.id });
      showToast(
        values.isExternal
          ? t('common.saved')
          : t('cases.sent', { providerName: labCase.providerName }),
      );
    },
  });

  return (
    <FormScreen
      title={
        original
          ? t('cases.remakeOf', { number: formatCaseNumber(original.number) })
          : t('cases.send')
      }
      subtitle={original?.patientName ?? undefined}
      form={form}
      submitLabel={form.watch('isExternal') ? undefined : t('partners.send')}
    >
      {quote && (
        <Banner
          tone="success"
          icon="pricetag-outline"
          message={t('cases.fromQuote', {
            providerName: quote.partnerName,
            quote: formatQuote(quote),
          })}
        />
      )}
      {!original && (
        <Card>
          <PatientField control={form.control} name="patient" />
        </Card>
      )}
      {!quote && (
        <Card>
          <ProviderFields form={form} canChangeKind={!original} />
        </Card>
      )}
      <PrescriptionFields control={form.control} />
    </FormScreen>
  );
}

export function CaseFormScreen({
  route,
  navigation,
}: RootScreenProps<'CaseForm'>) {
  const { t } = useTranslation();
  const { id: organisationId } = useOrganisation();
  const { providerOrgId, patientId, originalCaseId, priceRequestId } =
    route.params;
  const patientQuery = useGetPatientQuery(
    patientId ? { organisationId, id: patientId } : skipToken,
  );
  const originalQuery = useGetLabCaseQuery(
    originalCaseId ? { organisationId, id: originalCaseId } : skipToken,
  );
  const quoteQuery = useGetPriceRequestQuery(
    priceRequestId ? { organisationId, id: priceRequestId } : skipToken,
  );
  const awaitedQuery = [patientQuery, originalQuery, quoteQuery].find(
    isAwaitingData,
  );
  if (awaitedQuery) {
    return <LoadingScreen title={t('cases.send')} query={awaitedQuery} />;
  }
  return (
    <PartnerLoader
      partnerId={providerOrgId ?? quoteQuery.currentData?.toOrgId}
      title={t('cases.send')}
    >
      {provider => (
        <NewCaseForm
          navigation={navigation}
          provider={provider}
          patient={patientQuery.currentData}
          original={originalQuery.currentData}
          quote={quoteQuery.currentData}
        />
      )}
    </PartnerLoader>
  );
}
