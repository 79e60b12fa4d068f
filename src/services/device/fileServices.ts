import type { ComponentType } from 'react';
import type { ImageProps } from 'react-native';

export type FileSource = 'camera' | 'gallery' | 'document';

export interface PickedFile {
  name: string;
  /** In bytes; null when the file's provider does not report it. */
  size: number | null;
  contentType: string;
  appendToForm(form: FormData, partName: string): void;
  /** Deletes the temporary copy that the picker made. */
  release(): Promise<void>;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface TransferOptions {
  signal: AbortSignal;
  /** `totalBytes` is undefined for a response of unknown length. */
  onProgress(transferredBytes: number, totalBytes: number | undefined): void;
}

export interface DownloadRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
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
