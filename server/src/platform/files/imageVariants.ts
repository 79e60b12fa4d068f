import { writeFile } from 'node:fs/promises';
import sharp, { type Metadata } from 'sharp';
import type { Context } from '../../context.js';
import { TooManyRequestsError } from '../../http/errors.js';
import { runInQueue } from '../../queues/queues.js';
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
// A progressive or interlaced image above this size can take hundreds of megabytes to decode.
const LARGE_PIXEL_COUNT = 16_000_000;
const MAX_DECODED_BYTE_COUNT = 330_000_000;
const DECODE_TIMEOUT_SECONDS = 20;
// sharp gives its errors no code.
const TIMEOUT_MESSAGE = /timeout: \d+% complete/;
const PHOTO_EDGE = 2048;
const THUMBNAIL_EDGE = 640;
const INPUT_OPTIONS = {
  limitInputPixels: MAX_PIXEL_COUNT,
  failOn: 'error',
} as const;

// Each image is decoded once, so the operation cache would only hold memory and open files.
sharp.cache(false);

/** Returns 0 for an image that is decoded a few rows at a time. */
function estimateDecodedByteCount({
  format,
  width,
  height,
  isProgressive,
  chromaSubsampling,
}: Metadata): number {
  if (!isProgressive && ['jpeg', 'png', 'tiff'].includes(format)) {
    return 0;
  }
  const bytesPerPixel = chromaSubsampling === '4:2:0' ? 3 : 8;
  return width * height * bytesPerPixel;
}

/** sharp strips all metadata by default. `optimiseCoding` would hold the whole output in memory. */
function resizeImage(input: string | Buffer, maxEdge: number): Promise<Buffer> {
  return sharp(input, INPUT_OPTIONS)
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer();
}

/** Returns undefined when the image is corrupt or has too many pixels. A timeout does not imply an invalid image, so it throws a 429. */
async function createVariants(
  context: Context,
  fileId: string,
): Promise<{ photo: Buffer; thumbnail: Buffer } | undefined> {
  const path = getFilePath(context, fileId, 'original');

  function handleDecodeError(error: Error): undefined {
    context.dependencies.logger.warn(
      { err: error, fileId },
      'image was not decoded',
    );
    if (TIMEOUT_MESSAGE.test(error.message)) {
      throw new TooManyRequestsError(
        'image_timeout',
        DECODE_TIMEOUT_SECONDS * 1000,
      );
    }
  }

  async function resizeOriginal() {
    const photo = await resizeImage(path, PHOTO_EDGE);
    return { photo, thumbnail: await resizeImage(photo, THUMBNAIL_EDGE) };
  }

  const metadata = await sharp(path, INPUT_OPTIONS)
    .metadata()
    .catch(handleDecodeError);
  if (
    !metadata ||
    estimateDecodedByteCount(metadata) > MAX_DECODED_BYTE_COUNT
  ) {
    return undefined;
  }
  const isLarge = metadata.width * metadata.height > LARGE_PIXEL_COUNT;
  return runInQueue(context, isLarge ? 'largeImages' : 'images', () =>
    resizeOriginal().catch(handleDecodeError),
  );
}

/** Writes the photo and the thumbnail. Returns false when the original is not a decodable image. */
export async function writeImageVariants(
  context: Context,
  fileId: string,
  contentType: string,
): Promise<boolean> {
  const variants =
    DECODABLE_TYPES.includes(contentType) &&
    (await createVariants(context, fileId));
  if (!variants) {
    return false;
  }
  await writeFile(getFilePath(context, fileId, 'photo'), variants.photo);
  await writeFile(
    getFilePath(context, fileId, 'thumbnail'),
    variants.thumbnail,
  );
  return true;
}
