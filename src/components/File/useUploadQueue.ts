import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  convertToApiError,
  type ApiError,
} from '../../services/axios/apiError';
import type { PickedFile } from '../../services/device/fileServices';
import { uploadFile } from '../../services/files/uploadFile';
import { useAppDispatch } from '../../shared/redux/hooks';
import type { Attachment } from './attachment';
import type { Transfer } from './TransferProgress';

interface UploadQueueOptions {
  uploadPath: string;
  imagesOnly: boolean;
  onUploaded(file: Attachment): unknown;
  onFinished(): void;
}

const NOT_AN_IMAGE_ERROR: ApiError = {
  status: 422,
  code: 'validation_failed',
  errors: [{ field: 'file', code: 'not_an_image' }],
};

/** Uploads files one at a time. A failure pauses the queue, and unmounting aborts it. */
export function useUploadQueue({
  uploadPath,
  imagesOnly,
  onUploaded,
  onFinished,
}: UploadQueueOptions) {
  const dispatch = useAppDispatch();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [fileIndex, setFileIndex] = useState(0);
  const [transfer, setTransfer] = useState<Transfer>();
  const [error, setError] = useState<ApiError>();
  // Lets a retry skip the transfer when only onUploaded failed.
  const uploadedFiles = useRef(new Map<PickedFile, Attachment>());
  const currentFile = files[fileIndex];

  function advanceQueue() {
    if (fileIndex + 1 < files.length) {
      setError(undefined);
      setFileIndex(fileIndex + 1);
    } else {
      onFinished();
    }
  }

  async function transferFile(file: PickedFile, signal: AbortSignal) {
    function onProgress(transferredBytes: number, totalBytes?: number) {
      setTransfer({ fileName: file.name, transferredBytes, totalBytes });
    }
    onProgress(0);
    const summary = await dispatch(
      uploadFile(uploadPath, file, { signal, onProgress }),
    );
    if (imagesOnly && !summary.isImage) {
      throw NOT_AN_IMAGE_ERROR;
    }
    return { ...summary, path: `${uploadPath}/${summary.id}` };
  }

  const processFile = useEffectEvent(
    async (file: PickedFile, signal: AbortSignal) => {
      try {
        const attachment =
          uploadedFiles.current.get(file) ?? (await transferFile(file, signal));
        uploadedFiles.current.set(file, attachment);
        await onUploaded(attachment);
        advanceQueue();
      } catch (failure) {
        if (!signal.aborted) {
          setError(convertToApiError(failure));
        }
      }
    },
  );

  useEffect(() => {
    const controller = new AbortController();
    if (currentFile && !error) {
      processFile(currentFile, controller.signal);
    }
    return () => controller.abort();
  }, [currentFile, error]);

  useEffect(() => () => files.forEach(file => file.release()), [files]);

  return {
    /** Undefined until `start` is called. */
    transfer,
    error,
    fileNumber: fileIndex + 1,
    fileCount: files.length,
    start: (pickedFiles: PickedFile[]) => setFiles(pickedFiles),
    retryFile: () => setError(undefined),
    skipFile: advanceQueue,
  };
}
