import sharp from 'sharp';
import type { UserContext } from '../../src/context.js';
import { storeFile } from '../../src/platform/files/fileCreation.service.js';
import type {
  FileOwner,
  FileSummary,
} from '../../src/platform/files/files.schemas.js';

/** Renders an SVG drawing and stores it as a JPEG file. */
export async function storeDemoImage(
  context: UserContext,
  owner: FileOwner,
  { name, svg }: { name: string; svg: string },
): Promise<FileSummary> {
  const content = await sharp(Buffer.from(svg))
    .jpeg({ quality: 90 })
    .toBuffer();
  return storeFile(context, owner, { name, content });
}
