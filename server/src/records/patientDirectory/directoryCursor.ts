import { z } from 'zod';
import { isValidSnapshot } from '../../db/snapshots.js';
import { idSchema } from '../../shared/schemas.js';

const snapshotSchema = z.string().refine(isValidSnapshot);

const directoryCursorSchema = z.object({
  /** Identifies the table and the fields that the client's copy comes from. */
  epoch: z.string(),
  /** The client has every change that this snapshot sees. Undefined during a full download. */
  seenSnapshot: snapshotSchema.optional(),
  /** Taken before the first page of the current download. Undefined between downloads. */
  startSnapshot: snapshotSchema.optional(),
  /** The last patient of the previous page. Undefined between downloads. */
  lastId: idSchema.optional(),
});

export type DirectoryCursor = z.output<typeof directoryCursorSchema>;

export function encodeDirectoryCursor(cursor: DirectoryCursor): string {
  const { epoch, seenSnapshot, startSnapshot, lastId } = cursor;
  return [epoch, seenSnapshot, startSnapshot, lastId].join('.');
}

/** Returns undefined when `text` is not a cursor. */
export function decodeDirectoryCursor(text = ''): DirectoryCursor | undefined {
  const [epoch, seenSnapshot, startSnapshot, lastId] = text
    .split('.')
    .map(field => field || undefined);
  return directoryCursorSchema.safeParse({
    epoch,
    seenSnapshot,
    startSnapshot,
    lastId,
  }).data;
}
