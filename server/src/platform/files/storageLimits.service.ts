import type { UserContext } from '../../context.js';
import type { ErrorCode } from '../../http/errorCodes.js';
import { ConflictError } from '../../http/errors.js';
import type { FileOwner } from './files.schemas.js';
import { GIGABYTE } from './sizeLimits.js';
import { getStorageUsage } from './storageUsage.repository.js';

function assertWithinLimit(
  code: ErrorCode,
  totalSize: number,
  maxGigabytes: number,
): void {
  if (totalSize > maxGigabytes * GIGABYTE) {
    throw new ConflictError(
      code,
      `stored files are limited to ${maxGigabytes} GB`,
      { maxGigabytes },
    );
  }
}

/**
 * Throws a 409 when `size` more bytes would exceed the user's or the organisation's limit. Any user
 * can create organisations, so the user's limit also counts their uploads to organisations.
 */
export async function assertStorageAvailable(
  { db, dependencies: { config }, userId }: UserContext,
  owner: FileOwner,
  size: number,
): Promise<void> {
  const usage = await getStorageUsage(db, userId, owner);
  if (owner.organisationId) {
    assertWithinLimit(
      'organisation_storage_full',
      usage.organisationSize + size,
      config.STORAGE_GB_PER_ORGANISATION,
    );
  }
  assertWithinLimit(
    'user_storage_full',
    usage.userSize + size,
    config.STORAGE_GB_PER_USER,
  );
}
