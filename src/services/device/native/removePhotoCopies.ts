import RNFS from 'react-native-fs';
import { removeTemporaryPath } from './removeTemporaryPath';

const COPY_NAME_PREFIX = 'rn_image_picker_lib_temp_';

/** Removes the photos that the image picker has copied to Android's cache directory, except `keptUris`. */
export async function removePhotoCopies(
  keptUris: string[] = [],
): Promise<void> {
  try {
    for (const { name, path } of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
      const isKept = keptUris.some(uri => uri.endsWith(`/${name}`));
      if (name.startsWith(COPY_NAME_PREFIX) && !isKept) {
        await removeTemporaryPath(path);
      }
    }
  } catch (error) {
    console.warn('cannot list the cache directory', error);
  }
}
