import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BottomSheet, Button } from '../../../components/common';
import { TransferProgress } from '../../../components/File/TransferProgress';
import { useUploadQueue } from '../../../components/File/useUploadQueue';
import { useOrganisation } from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import {
  useCreateImportMutation,
  type ImportKind,
} from '../../../services/api/generated';
import { getErrorMessage } from '../../../services/axios/errorMessages';
import type { PickedFile } from '../../../services/device/fileServices';

interface ImportUploadSheetProps {
  kind: ImportKind;
  file: PickedFile;
  onCreated(importId: string): void;
  onClose(): void;
}

/** Uploads the file and waits for its preview. Closing the sheet aborts the upload and ignores the preview. */
export function ImportUploadSheet({
  kind,
  file,
  onCreated,
  onClose,
}: ImportUploadSheetProps) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const [createImport, { data, isLoading: isReading }] =
    useCreateImportMutation();
  const { transfer, error, start, retryFile } = useUploadQueue({
    uploadPath: buildApiPath('uploadOrganisationFile', { organisationId }),
    imagesOnly: false,
    onUploaded: ({ id: fileId }) =>
      createImport({
        organisationId,
        'Idempotency-Key': fileId,
        body: { kind, fileId },
      }).unwrap(),
    // The effect below handles completion, because it does not run after the sheet unmounts.
    onFinished: () => undefined,
  });

  const startUpload = useEffectEvent(() => start([file]));
  useEffect(() => startUpload(), []);

  const finishUpload = useEffectEvent((importId: string) => {
    onClose();
    onCreated(importId);
  });
  useEffect(() => {
    if (data) {
      finishUpload(data.id);
    }
  }, [data]);

  const isRefused = error?.status === 413 || error?.status === 422;
  const progressTitle = t(isReading ? 'imports.reading' : 'files.uploading');
  return (
    <BottomSheet title={error ? file.name : progressTitle} onClose={onClose}>
      {error ? (
        <Banner tone="danger" message={getErrorMessage(error)} />
      ) : (
        <TransferProgress
          fileName={file.name}
          transferredBytes={0}
          {...transfer}
        />
      )}
      {error && !isRefused && (
        <Button label={t('common.retry')} onPress={retryFile} />
      )}
      <Button
        label={t(isRefused ? 'common.goBack' : 'files.cancel')}
        variant="outline"
        onPress={onClose}
      />
    </BottomSheet>
  );
}
