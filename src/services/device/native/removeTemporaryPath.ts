import RNFS from 'react-native-fs';

/** Removes a file or a directory. A failure is only logged, since the system also clears temporary files. */
export async function removeTemporaryPath(path: string): Promise<void> {
  try {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  } catch (error) {
    console.warn('cannot remove a temporary file', error);
  }
}
