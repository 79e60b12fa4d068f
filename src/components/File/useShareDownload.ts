import { createContext } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';

/** `path` is an API path, with any query string. Never rejects: a failure is shown in a toast. */
export type ShareDownload = (download: {
  path: string;
  fileName: string;
  /** Drives the progress bar of a streamed response, which has no length. */
  estimatedBytes?: number;
}) => Promise<void>;

export const DownloadContext = createContext<ShareDownload | undefined>(
  undefined,
);

/** Downloads a file with progress and opens the share sheet for it. */
export function useShareDownload(): ShareDownload {
  return useRequiredContext(DownloadContext, 'DownloadContext');
}
