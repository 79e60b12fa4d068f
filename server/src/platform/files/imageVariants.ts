import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Context } from '../../context.js';
import { getFilePath } from './fileStorage.js';

// HEIC is absent because sharp's prebuilt binaries cannot decode it.
const DECODABLE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/tiff',
  'image/avif',
];
// A few kilobytes of PNG can declare an image that takes gigabytes to decode.
const MAX_PIXEL_COUNT = 120_000_000;
const DECODE_TIMEOUT_SECONDS = 20;
const PHOTO_EDGE = 2048;
const THUMBNAIL_EDGE = 640;

// Each image is decoded once, so the operation cache would only hold memory and open files.
sharp.cache(false);

/** sharp strips all metadata by default. */
function resizeImage(input: string | Buffer, maxEdge: number): Promise<Buffer> {
  return sharp(input, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Writes the photo and the thumbnail. Returns false when the original is not a decodable image. */
export async function writeImageVariants(
  context: Context,
  fileId: string,
  contentType: string,
): Promise<boolean> {
  if (!DECODABLE_TYPES.includes(contentType)) {
    return false;
  }
  let photo: Buffer;
  try {
    photo = await resizeImage(
      getFilePath(context, fileId, 'original'),
      PHOTO_EDGE,
    );
  } catch (error) {
    context.dependencies.logger.warn(
      { err: error, fileId },
      'image cannot be decoded',
    );
    return false;
  }
  await writeFile(getFilePath(context, fileId, 'photo'), photo);
  await writeFile(
    getFilePath(context, fileId, 'thumbnail'),
    await resizeImage(photo, THUMBNAIL_EDGE),
  );
  return true;
}
