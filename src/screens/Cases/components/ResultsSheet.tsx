import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/common';
import { AttachmentsField } from '../../../components/File/AttachmentsField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useReplaceLabCaseResultsMutation,
  type LabCaseDetail,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getCaseAttachments } from './caseFiles';

interface ResultsSheetProps {
  labCase: LabCaseDetail;
  onClose(): void;
}

export function ResultsSheet({
  labCase: { id, results },
  onClose,
}: ResultsSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [replaceResults] = useReplaceLabCaseResultsMutation();
  const form = useApiForm({
    defaultValues: { files: getCaseAttachments(organisationId, id, results) },
    fieldNames: { fileIds: 'files' },
    async onSubmit({ files }) {
      await replaceResults({
        organisationId,
        id,
        body: { fileIds: files.map(file => file.id) },
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('cases.results.title')} form={form} onClose={onClose}>
      <AttachmentsField
        control={form.control}
        name="files"
        label={t('cases.results.files')}
      />
    </FormSheet>
  );
}
