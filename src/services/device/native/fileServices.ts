import type { FileServices } from '../fileServices';
import { createFileDownloader } from './fileDownloader';
import { pickFiles } from './filePicker';
import { NativeAuthorizedImage } from './NativeAuthorizedImage';

export const fileServices: FileServices = {
  pickFiles,
  downloadFile: createFileDownloader(),
  AuthorizedImage: NativeAuthorizedImage,
};
