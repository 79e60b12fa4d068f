import type { FileServices } from '../fileServices';
import { createFileDownloader } from './fileDownloader';
import { pickFiles } from './filePicker';
import { NativeAuthorizedImage } from './NativeAuthorizedImage';
import { removePhotoCopies } from './removePhotoCopies';

export function createFileServices(): FileServices {
  // Photo copies remain when the system terminates the app during an upload.
  removePhotoCopies();
  return {
    pickFiles,
    downloadFile: createFileDownloader(),
    AuthorizedImage: NativeAuthorizedImage,
  };
}
