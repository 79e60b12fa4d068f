import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../contexts/DialogContext';
import { useMembership } from '../../contexts/SessionContext';
import { buildApiPath } from '../../services/api/buildApiPath';
import { getErrorMessage } from '../../services/axios/errorMessages';
import { AppText, Banner, BottomSheet, Button } from '../common';
import type { Attachment } from './attachment';
import { FileSourceList } from './FileSourceList';
import { TransferProgress } from './TransferProgress';
import { useUploadQueue } from './useUploadQueue';

export interface UploadSheetProps {
  title: string;
  /** Who may attach the files: the active organisation, by default, or the user. */
  owner?: 'organisation' | 'user';
  imagesOnly?: boolean;
  maxCount: number;
  /** Called for each file in turn. The sheet waits for a returned promise, and shows its error with Retry. */
  onUploaded(file: Attachment): unknown;
  onClose(): void;
}

// A retry with the same file would fail with the same status.
const FINAL_STATUSES = [413, 422];

/** Picks files and uploads them. It stays open meanwhile, so that a form cannot be saved without them. */
export function UploadSheet({
  title,
  owner = 'organisation',
  imagesOnly = false,
  maxCount,
  onUploaded,
  onClose,
}: UploadSheetProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const membership = useMembership();
  const queue = useUploadQueue({
    uploadPath:
      owner === 'organisation' && membership
        ? buildApiPath('uploadOrganisationFile', {
            organisationId: membership.orgId,
          })
        : buildApiPath('uploadMyFile', {}),
    imagesOnly,
    onUploaded,
    onFinished: onClose,
  });
  const { transfer, error, fileNumber, fileCount } = queue;

  /** An accidental press on the backdrop must not abort an upload. */
  async function handleDismiss() {
    const isConfirmed = await requestConfirmation({
      title: t('files.stop.title'),
      message: t('files.stop.message'),
      confirmLabel: t('files.stop.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
    }
  }

  if (!transfer) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <FileSourceList
          maxCount={maxCount}
          imagesOnly={imagesOnly}
          onPicked={queue.start}
        />
      </BottomSheet>
    );
  }
  const progressTitle =
    fileCount > 1
      ? t('files.uploadingSeveral', { fileNumber, fileCount })
      : t('files.uploading');
  return (
    <BottomSheet
      title={error ? title : progressTitle}
      onClose={error ? onClose : handleDismiss}
    >
      {error ? (
        <AppText variant="label" numberOfLines={2}>
          {transfer.fileName}
        </AppText>
      ) : (
        <TransferProgress {...transfer} />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {error && !FINAL_STATUSES.includes(error.status ?? 0) && (
        <Button label={t('common.retry')} onPress={queue.retryFile} />
      )}
      {error && fileNumber < fileCount && (
        <Button
          label={t('files.skip')}
          variant="outline"
          onPress={queue.skipFile}
        />
      )}
      <Button label={t('files.cancel')} variant="outline" onPress={onClose} />
    </BottomSheet>
  );
}
