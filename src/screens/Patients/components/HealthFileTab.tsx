import { useTranslation } from 'react-i18next';
import { Button, QueryView, ScrollContent } from '../../../components/common';
import { getRemoveFileConfirmation } from '../../../components/File/attachment';
import { UploadButton } from '../../../components/File/UploadButton';
import { HealthFileSheet } from '../../../components/HealthFile/HealthFileSheet';
import { HealthFileView } from '../../../components/HealthFile/HealthFileView';
import { RevisionCaption } from '../../../components/Patient/RevisionCaption';
import { usePermission } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import {
  useCreateHealthFileAttachmentMutation,
  useDeleteHealthFileAttachmentMutation,
  useGetHealthFileQuery,
  useListConsentsQuery,
  type FileSummary,
  type Patient,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { PatientConsents } from '../../Consents/components/PatientConsents';

export function HealthFileTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useAction();
  const canWrite = usePermission('records.write');
  const editSheet = useDisclosure();
  const patientKey = { organisationId: patient.clinicId, id: patient.id };
  const healthFileQuery = useGetHealthFileQuery(patientKey);
  const consentsQuery = useListConsentsQuery(patientKey);
  const [createAttachment] = useCreateHealthFileAttachmentMutation();
  const [deleteAttachment] = useDeleteHealthFileAttachmentMutation();

  async function attachFile(file: FileSummary) {
    await createAttachment({
      ...patientKey,
      body: { fileId: file.id },
    }).unwrap();
    showToast(t('healthFile.fileAdded'));
  }

  function removeFile(file: FileSummary) {
    return runAction({
      confirmation: getRemoveFileConfirmation(file),
      run: () => deleteAttachment({ ...patientKey, fileId: file.id }).unwrap(),
      successMessage: t('healthFile.fileRemoved'),
    });
  }

  return (
    <QueryView query={healthFileQuery}>
      {healthFile => (
        <ScrollContent onRefresh={healthFileQuery.refetch}>
          <HealthFileView
            healthFile={healthFile}
            getFilePath={fileId =>
              buildApiPath('downloadHealthFileAttachment', {
                organisationId: patient.clinicId,
                id: patient.id,
                fileId,
              })
            }
            summaryFooter={
              <>
                <RevisionCaption revision={healthFile} />
                {canWrite && (
                  <Button
                    variant="outline"
                    icon="create-outline"
                    label={t('healthFile.edit')}
                    onPress={editSheet.open}
                  />
                )}
              </>
            }
            filesFooter={
              canWrite && (
                <UploadButton
                  label={t('healthFile.addFile')}
                  onUploaded={attachFile}
                />
              )
            }
            onRemoveFile={canWrite ? removeFile : undefined}
          />
          <PatientConsents
            patientId={patient.id}
            consentsQuery={consentsQuery}
          />
          {editSheet.isOpen && (
            <HealthFileSheet
              patientKey={patientKey}
              healthFile={healthFile}
              onClose={editSheet.close}
            />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
