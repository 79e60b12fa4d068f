import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, LoadingScreen } from '../../components/common';
import { formatCaseNumber } from '../../components/LabCase/caseText';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetLabCaseQuery,
  usePreviewLabCasePriceQuery,
  useUpdateLabCaseMutation,
  type LabCaseDetail,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { joinDetails } from '../../utils/text';
import { getCaseAttachments } from './components/caseFiles';
import {
  EMPTY_CASE_VALUES,
  getCaseBody,
  getCaseValues,
  getPricedWork,
  type CaseValues,
} from './components/caseForm';
import { CustomerPatientField } from './components/CustomerPatientField';
import { ExternalProviderField } from './components/ExternalProviderField';
import { PrescriptionFields } from './components/PrescriptionFields';
import { PricePreview } from './components/PricePreview';

function EditCaseForm({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const navigation = useNavigation();

  const form = useApiForm<CaseValues>({
    record: labCase,
    defaultValues: {
      ...EMPTY_CASE_VALUES,
      ...getCaseValues(labCase),
      dueDate: labCase.dueDate,
      attachments: getCaseAttachments(
        organisationId,
        labCase.id,
        labCase.attachments,
      ),
    },
    fieldNames: { attachmentFileIds: 'attachments' },
    async onSubmit(_values, idempotency) {
      await updateLabCase({
        organisationId,
        id: labCase.id,
        ...idempotency,
        body: form.getChanges(getCaseBody),
      }).unwrap();
      navigation.goBack();
      showToast(t('common.saved'));
    },
  });

  const pricedWork = getPricedWork(form.watch());
  const followsPriceList =
    labCase.hasListPrice ||
    (labCase.price === null && labCase.priceRequestId === null);
  const isRepriced =
    followsPriceList && !isEqual(pricedWork, getPricedWork(form.loadedValues));
  const priceQuery = usePreviewLabCasePriceQuery(
    isRepriced && pricedWork ? { organisationId, ...pricedWork } : skipToken,
  );

  return (
    <FormScreen
      title={t('cases.edit', { context: labCase.kind })}
      subtitle={joinDetails(
        labCase.patientName,
        formatCaseNumber(labCase.number),
      )}
      form={form}
    >
      {labCase.providerOrgId === null && (
        <Card>
          <ExternalProviderField form={form} />
        </Card>
      )}
      {labCase.customerId !== null && (
        <Card>
          <CustomerPatientField control={form.control} />
        </Card>
      )}
      <PrescriptionFields
        form={form}
        price={<PricePreview query={priceQuery} />}
      />
    </FormScreen>
  );
}

export function EditCaseScreen({ route }: RootScreenProps<'EditCase'>) {
  const { t } = useTranslation();
  const caseQuery = useGetLabCaseQuery({
    organisationId: useOrganisation().id,
    id: route.params.caseId,
  });
  return caseQuery.currentData ? (
    <EditCaseForm labCase={caseQuery.currentData} />
  ) : (
    <LoadingScreen title={t('cases.edit')} query={caseQuery} />
  );
}
