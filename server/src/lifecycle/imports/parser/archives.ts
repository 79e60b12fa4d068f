import { Open, type CentralDirectory } from 'unzipper-esm';
import type { ImportKind } from '../imports.schemas.js';
import { MAX_UNPACKED_SIZE } from '../limits.js';
import { ContentTooLargeError, refuseUnreadableFile } from './refusals.js';

type Entries = CentralDirectory['files'];

/** Counts the bytes as they are unpacked, because the sizes that an archive declares can be false. */
async function exceedsUnpackedSize(entries: Entries): Promise<boolean> {
  let size = 0;
  for (const entry of entries) {
    for await (const chunk of entry.stream() as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > MAX_UNPACKED_SIZE) {
        return true;
      }
    }
  }
  return false;
}

async function assertEntrySizes(entries: Entries): Promise<void> {
  if (await exceedsUnpackedSize(entries).catch(refuseUnreadableFile)) {
    throw new ContentTooLargeError(
      `the file must unpack to at most ${MAX_UNPACKED_SIZE} bytes`,
    );
  }
}

export async function assertUnpackedSize(archive: Buffer): Promise<void> {
  const { files } = await Open.buffer(archive).catch(refuseUnreadableFile);
  await assertEntrySizes(files);
}

/** Reads one list from Cuspline's export, without its attachments. Returns undefined for any other archive. */
export async function readExportedList(
  path: string,
  kind: ImportKind,
): Promise<Buffer | undefined> {
  const { files } = await Open.file(path).catch(refuseUnreadableFile);
  const entry = files.find(file => file.path === `${kind}.csv`);
  if (!entry) {
    return undefined;
  }
  await assertEntrySizes([entry]);
  return entry.buffer();
}
