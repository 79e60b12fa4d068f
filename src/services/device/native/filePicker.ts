import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import moment from 'moment';
import RNFS from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { FileSource, PickedFile, PickResult } from '../fileServices';
import { removePhotoCopies } from './removePhotoCopies';
import { removeTemporaryPath } from './removeTemporaryPath';
import { streamFile } from './streamFile';

const FILE_SCHEME = 'file://';
const GENERATED_NAME = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

interface FileDescription {
  uri: string;
  name: string;
  type: string | null;
  size: number | null;
}

/** On Android the document picker returns the user's original, which must never be deleted. */
function isTemporaryCopy(uri: string): boolean {
  // iOS reports the same directory with and without its /private prefix.
  const temporaryDirectory = RNFS.TemporaryDirectoryPath.replace(
    /^\/private/,
    '',
  );
  return uri.startsWith(FILE_SCHEME) && uri.includes(temporaryDirectory);
}

function createPickedFile({
  uri,
  name,
  type,
  size,
}: FileDescription): PickedFile {
  return {
    name,
    size,
    contentType: type ?? 'application/octet-stream',
    upload: request => streamFile({ uri, size }, request),
    async release() {
      if (isTemporaryCopy(uri)) {
        await removeTemporaryPath(
          decodeURIComponent(uri.slice(FILE_SCHEME.length)),
        );
      }
    },
  };
}

/** Replaces the UUID that the picker gives a new photo with the date and time. */
function getPhotoName({ fileName, type }: Asset, index: number): string {
  if (fileName && !GENERATED_NAME.test(fileName)) {
    return fileName.replace(/\.hei[cf]$/i, '.jpg');
  }
  const extension = type === 'image/png' ? 'png' : 'jpg';
  return `IMG_${moment().format('YYYYMMDD_HHmmss')}_${index + 1}.${extension}`;
}

function convertImageResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const files = assets.flatMap((asset, index) =>
    asset.uri
      ? createPickedFile({
          uri: asset.uri,
          name: getPhotoName(asset, index),
          type: asset.type ?? 'image/jpeg',
          size: asset.fileSize ?? null,
        })
      : [],
  );
  return files.length > 0 ? { status: 'picked', files } : { status: 'failed' };
}

async function pickPhotos(maxCount: number): Promise<PickResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Converts HEIC, which the server cannot decode, and leaves JPEG and PNG as they are.
    assetRepresentationMode: 'compatible',
  });
  // On Android the library copies each photo twice, and reports only one copy.
  await removePhotoCopies(response.assets?.flatMap(({ uri }) => uri ?? []));
  return convertImageResponse(response);
}

async function pickDocuments(maxCount: number): Promise<PickResult> {
  try {
    const documents = await pick({
      mode: 'import',
      allowMultiSelection: maxCount > 1,
    });
    const files = documents.map(document =>
      createPickedFile({ ...document, name: document.name ?? 'file' }),
    );
    return { status: 'picked', files };
  } catch (error) {
    const isCancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return { status: isCancelled ? 'cancelled' : 'failed' };
  }
}

export async function pickFiles(
  source: FileSource,
  maxCount: number,
): Promise<PickResult> {
  switch (source) {
    case 'camera':
      return convertImageResponse(
        await launchCamera({ mediaType: 'photo', saveToPhotos: false }),
      );
    case 'gallery':
      return pickPhotos(maxCount);
    case 'document':
      return pickDocuments(maxCount);
  }
}
