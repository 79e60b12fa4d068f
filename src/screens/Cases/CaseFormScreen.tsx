import { useTranslation } from 'react-i18next';
import { Banner, Card, FormScreen } from '../../components/common';
import { formatCaseNumber } from '../../components/LabCase/caseText';
import { PartnerLoader } from '../../components/Partner/PartnerLoader';
import { PatientField } from '../../components/Patient/PatientField';
import { formatQuote } from '../../components/PriceRequest/quoteText';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useCreateLabCaseMutation,
  type Partner,
} from '../../services/api/generated';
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

function NewCaseForm({
  route,
  navigation,
  provider,
}: RootScreenProps<'CaseForm'> & { provider: Partner | undefined }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [createLabCase] = useCreateLabCaseMutation();
  const { patient, original, quote } = route.params;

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

export function CaseFormScreen(props: RootScreenProps<'CaseForm'>) {
  const { t } = useTranslation();
  const { providerOrgId, quote } = props.route.params;
  return (
    <PartnerLoader
      partnerId={providerOrgId ?? quote?.toOrgId}
      title={t('cases.send')}
    >
      {provider => <NewCaseForm {...props} provider={provider} />}
    </PartnerLoader>
  );
}
