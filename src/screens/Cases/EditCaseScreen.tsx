import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../components/common';
import { formatCaseNumber } from '../../components/LabCase/caseText';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import { useUpdateLabCaseMutation } from '../../services/api/generated';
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

export function EditCaseScreen({
  route,
  navigation,
}: RootScreenProps<'EditCase'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const { labCase } = route.params;

  const form = useApiForm<CaseValues>({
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
    async onSubmit(values) {
      await updateLabCase({
        organisationId,
        id: labCase.id,
        body: getCaseBody(values),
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
