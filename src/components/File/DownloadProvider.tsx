import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';
import { convertToApiError } from '../../services/axios/apiError';
import { getErrorMessage } from '../../services/axios/errorMessages';
import { BottomSheet, Button } from '../common';
import { TransferProgress, type Transfer } from './TransferProgress';
import { DownloadContext, type ShareDownload } from './useShareDownload';

const MAX_ESTIMATED_FRACTION = 0.99;

/** Grows with `transferredBytes`, so that a low estimate never shows a full bar. */
function estimateTotalBytes(
  estimatedBytes: number | undefined,
  transferredBytes: number,
): number | undefined {
  return (
    estimatedBytes &&
    Math.max(estimatedBytes, transferredBytes / MAX_ESTIMATED_FRACTION)
  );
}

export function DownloadProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { apiUrl, tokenStorage, downloadFile } = useDevice();
  const showToast = useToast();
  const [controller, setController] = useState<AbortController>();
  const [transfer, setTransfer] = useState<Transfer>();

  // Closing the sheet, starting another download and signing out all end the transfer.
  useEffect(() => () => controller?.abort(), [controller]);

  const shareDownload = useCallback<ShareDownload>(
    async ({ path, fileName, estimatedBytes }) => {
      const ownController = new AbortController();
      const { signal } = ownController;
      setController(ownController);
      setTransfer({ fileName, transferredBytes: 0 });
      try {
        const result = await downloadFile({
          url: apiUrl + path,
          headers: {
            Authorization: `Bearer ${await tokenStorage.readSecret()}`,
          },
          fileName,
          signal,
          onProgress: (transferredBytes, totalBytes) =>
            setTransfer({
              fileName,
              transferredBytes,
              totalBytes:
                totalBytes ??
                estimateTotalBytes(estimatedBytes, transferredBytes),
            }),
        });
        if (signal.aborted) {
          return;
        }
        setController(undefined);
        if (result.status === 'downloaded') {
          await result.share();
        } else if (result.status === 'refused') {
          // A native download has no error body, so the status alone selects the message.
          showToast(
            getErrorMessage({
              status: result.httpStatus,
              code: result.httpStatus === 429 ? 'busy' : 'unknown',
            }),
            'danger',
          );
        } else {
          showToast(t('files.downloadInterrupted'), 'danger');
        }
      } catch (error) {
        setController(undefined);
        showToast(getErrorMessage(convertToApiError(error)), 'danger');
      }
    },
    [apiUrl, tokenStorage, downloadFile, showToast, t],
  );

  function cancelDownload() {
    setController(undefined);
  }

  return (
    <DownloadContext value={shareDownload}>
      {children}
      {controller && transfer && (
        <BottomSheet title={t('files.downloading')} onClose={cancelDownload}>
          <TransferProgress {...transfer} />
          <Button
            label={t('files.cancel')}
            variant="outline"
            onPress={cancelDownload}
          />
        </BottomSheet>
      )}
    </DownloadContext>
  );
}
