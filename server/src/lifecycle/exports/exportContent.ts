import type { OrganisationSettings } from '../../accounts/index.js';
import { join } from '../../db/query.js';
import type { ExportPart } from '../../domain.js';
import { DOMAIN_MANIFESTS } from '../domainManifests.js';
import type { ExportContent } from './exports.schemas.js';

// A user has no time zone. A row with a time_zone column gives its times in that zone instead.
const USER_TIME_ZONE = 'UTC';

function combineParts(parts: ExportPart[], timeZone: string): ExportContent {
  return {
    tables: Object.fromEntries(
      parts.flatMap(part => Object.entries(part.tables)),
    ),
    fileIds: join(
      parts.flatMap(part => part.fileIds ?? []),
      ' UNION ALL ',
    ),
    timeZone,
  };
}

export function buildOrganisationContent(
  organisation: OrganisationSettings,
  now: Date,
): ExportContent {
  const parts = DOMAIN_MANIFESTS.flatMap(
    manifest => manifest.buildOrganisationExport?.(organisation, now) ?? [],
  );
  return combineParts(parts, organisation.timeZone);
}

export function buildUserContent(userId: string): ExportContent {
  const parts = DOMAIN_MANIFESTS.flatMap(
    manifest => manifest.buildUserExport?.(userId) ?? [],
  );
  return combineParts(parts, USER_TIME_ZONE);
}
