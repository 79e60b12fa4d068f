import RNFS from 'react-native-fs';
import { removeTemporaryPath } from './removeTemporaryPath';

/** A copy's name has the library's prefix on Android, and is a UUID on iOS. */
const COPY_NAME = /^(rn_image_picker_lib_temp_|[0-9A-F-]{36}\.)/;

/** Removes the photos that the image picker has copied to the temporary directory, except `keptUris`. */
export async function removePhotoCopies(
  keptUris: string[] = [],
): Promise<void> {
  try {
    // On Android this is the cache directory.
    const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
    for (const { name, path } of entries) {
      const isKept = keptUris.some(uri => uri.endsWith(`/${name}`));
      if (COPY_NAME.test(name) && !isKept) {
        await removeTemporaryPath(path);
      }
    }
  } catch (error) {
    console.warn('cannot list the temporary directory', error);
  }
}
