import type { ComponentType } from 'react';
import type { ImageProps } from 'react-native';

export type FileSource = 'camera' | 'gallery' | 'document';

export interface PickedFile {
  name: string;
  /** In bytes; null when the file's provider does not report it. */
  size: number | null;
  contentType: string;
  /** Streams the file as the body of a POST. Rejects when the transfer is aborted or no response arrives. */
  upload(request: TransferRequest): Promise<UploadResponse>;
  /** Deletes the temporary copy that the picker made. */
  release(): Promise<void>;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface TransferOptions {
  signal: AbortSignal;
  /** `totalBytes` is undefined for a body of unknown length. */
  onProgress(transferredBytes: number, totalBytes: number | undefined): void;
}

export interface TransferRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
}

export type DownloadResult =
  | {
      status: 'downloaded';
      /** Opens the share sheet, then deletes the temporary file. */
      share(): Promise<void>;
    }
  | { status: 'refused'; httpStatus: number }
  | { status: 'interrupted' };

export interface AuthorizedImageProps extends Pick<
  ImageProps,
  'resizeMode' | 'style'
> {
  url: string;
  authorization: string;
  onLoad(): void;
  onError(): void;
}

export interface FileServices {
  pickFiles(source: FileSource, maxCount: number): Promise<PickResult>;
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  AuthorizedImage: ComponentType<AuthorizedImageProps>;
}
