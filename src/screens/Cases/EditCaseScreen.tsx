import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, LoadingScreen } from '../../components/common';
import { formatCaseNumber } from '../../components/LabCase/caseText';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetLabCaseQuery,
  useUpdateLabCaseMutation,
  type LabCaseDetail,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { joinDetails } from '../../utils/text';
import { getCaseAttachments } from './components/caseFiles';
import {
  getCaseBody,
  getCaseValues,
  type CaseValues,
} from './components/caseForm';
import { ExternalProviderField } from './components/ExternalProviderField';
import { PrescriptionFields } from './components/PrescriptionFields';

function EditCaseForm({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const navigation = useNavigation();

  const form = useApiForm<CaseValues>({
    record: labCase,
    defaultValues: {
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

  return (
    <FormScreen
      title={t('cases.edit')}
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
      <PrescriptionFields control={form.control} />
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
