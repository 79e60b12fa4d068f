import type { MemberContext } from '../../context.js';
import type { PatientMerge } from '../../domain.js';
import { InvalidFieldError } from '../../http/errors.js';
import { listMergedLinks, type MergedLink } from './mergedLinks.repository.js';
import { MAX_GUARDIAN_COUNT } from './patientLinks.service.js';

function assertLinksCompatible(links: MergedLink[]): void {
  const guardianCount = links.filter(link => link.isGuardian).length;
  const userCount = new Set(links.map(link => link.userId)).size;
  if (
    guardianCount > MAX_GUARDIAN_COUNT ||
    links.length - guardianCount > 1 ||
    userCount < links.length
  ) {
    throw new InvalidFieldError(
      'retainedLinkIds',
      'conflicting_links',
      `retainedLinkIds must have at most 1 own account, ${MAX_GUARDIAN_COUNT} guardians and 1 link for each user`,
    );
  }
}

/** Anyone can get a linked file by requesting a visit under a name, so a link survives a merge only by choice. */
export async function listUnretainedLinks(
  context: MemberContext,
  merge: PatientMerge,
  retainedLinkIds: string[],
): Promise<MergedLink[]> {
  const links = await listMergedLinks(context.db, merge);
  const retainedIds = new Set(retainedLinkIds);
  const retainedLinks = links.filter(link => retainedIds.has(link.id));
  if (retainedLinks.length < retainedIds.size) {
    throw new InvalidFieldError(
      'retainedLinkIds',
      'invalid',
      'retainedLinkIds must be links of the two patients',
    );
  }
  assertLinksCompatible(retainedLinks);
  return links.filter(({ id }) => !retainedIds.has(id));
}
