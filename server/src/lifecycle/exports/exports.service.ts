import { recordAuditEntry } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { getLocalDate } from '../../shared/time.js';
import { createArchiveStream } from './archive.js';
import { buildOrganisationContent, buildUserContent } from './exportContent.js';
import * as repository from './exports.repository.js';
import type { ExportContent, ExportSummary } from './exports.schemas.js';

export const ARCHIVE_CONTENT_TYPE = 'application/zip';

// Typical compressed sizes in bytes, for the estimate.
const ROW_SIZE = 45;
const ENTRY_OVERHEAD_SIZE = 220;

async function summarizeContent(
  { db }: Context,
  { tables, fileIds }: ExportContent,
): Promise<ExportSummary> {
  const queries = Object.values(tables);
  let recordCount = 0;
  for (const query of queries) {
    recordCount += await repository.countRows(db, query);
  }
  const { fileCount, totalSize } = await repository.getFileTotals(db, fileIds);
  const entryCount = queries.length + fileCount;
  return {
    recordCount,
    fileCount,
    estimatedSize:
      totalSize + recordCount * ROW_SIZE + entryCount * ENTRY_OVERHEAD_SIZE,
  };
}

async function createArchiveResponse(
  context: Context,
  content: ExportContent,
): Promise<BinaryResponse> {
  return new BinaryResponse({
    contentType: ARCHIVE_CONTENT_TYPE,
    fileName: `cuspline-${getLocalDate(context.now, content.timeZone)}.zip`,
    body: await createArchiveStream(context, content),
  });
}

export function getOrganisationExportSummary(
  context: MemberContext,
): Promise<ExportSummary> {
  const { organisation, now } = context;
  return summarizeContent(context, buildOrganisationContent(organisation, now));
}

export async function exportOrganisation(
  context: MemberContext,
): Promise<BinaryResponse> {
  const { organisation, now } = context;
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'organisation_exported',
  });
  return createArchiveResponse(
    context,
    buildOrganisationContent(organisation, now),
  );
}

export function getUserExportSummary(
  context: UserContext,
): Promise<ExportSummary> {
  return summarizeContent(context, buildUserContent(context.userId));
}

export async function exportUserData(
  context: UserContext,
): Promise<BinaryResponse> {
  const { db, userId } = context;
  for (const patient of await repository.listLinkedPatients(db, userId)) {
    await recordAuditEntry(context, {
      organisationId: patient.clinicId,
      action: 'user_data_exported',
      patientId: patient.patientId,
    });
  }
  return createArchiveResponse(context, buildUserContent(userId));
}
