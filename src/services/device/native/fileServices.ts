import type { FileServices } from '../fileServices';
import { createFileDownloader } from './fileDownloader';
import { pickFiles } from './filePicker';
import { NativeAuthorizedImage } from './NativeAuthorizedImage';
import { removePhotoCopies } from './removePhotoCopies';

export function createFileServices(): FileServices {
  // An earlier run leaves photos behind when the system ends it during an upload.
  removePhotoCopies();
  return {
    pickFiles,
    downloadFile: createFileDownloader(),
    AuthorizedImage: NativeAuthorizedImage,
  };
}
