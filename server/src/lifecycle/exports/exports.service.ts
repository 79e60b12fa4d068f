import { recordAuditEntry } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import {
  assertDirectoryBound,
  assertDirectoryWritable,
  hasFileContent,
} from '../../platform/index.js';
import { acquireQueueSlot } from '../../queues/queues.js';
import { getLocalDate } from '../../shared/time.js';
import { createArchiveStream } from './archive.js';
import { buildOrganisationContent, buildUserContent } from './exportContent.js';
import * as repository from './exports.repository.js';
import type { ExportContent, ExportSummary } from './exports.schemas.js';

export const ARCHIVE_CONTENT_TYPE = 'application/zip';

// Typical compressed sizes in bytes, for the estimate.
const ROW_SIZE = 45;
const ENTRY_OVERHEAD_SIZE = 220;

const FILE_CHECK_BATCH_SIZE = 16;
const MAX_MISSING_NAME_COUNT = 10;

async function listMissingFileNames(
  context: Context,
  files: { id: string; name: string }[],
): Promise<string[]> {
  const missingNames: string[] = [];
  for (let start = 0; start < files.length; start += FILE_CHECK_BATCH_SIZE) {
    context.signal?.throwIfAborted();
    const batch = files.slice(start, start + FILE_CHECK_BATCH_SIZE);
    const results = await Promise.all(
      batch.map(file => hasFileContent(context, file.id)),
    );
    missingNames.push(
      ...batch.filter((_, index) => !results[index]).map(file => file.name),
    );
  }
  return missingNames;
}

async function summarizeContent(
  context: Context,
  { tables, fileIds }: ExportContent,
): Promise<ExportSummary> {
  const { db } = context;
  await assertDirectoryBound(context);
  const queries = Object.values(tables);
  let recordCount = 0;
  for (const query of queries) {
    recordCount += await repository.countRows(db, query);
  }
  const files = await repository.listFileSizes(db, fileIds);
  const missingNames = await listMissingFileNames(context, files);
  const totalSize = files.reduce((sum, file) => sum + file.size, 0);
  const entryCount = queries.length + files.length;
  return {
    recordCount,
    fileCount: files.length,
    missingFileCount: missingNames.length,
    missingFileNames: missingNames.slice(0, MAX_MISSING_NAME_COUNT),
    estimatedSize:
      totalSize + recordCount * ROW_SIZE + entryCount * ENTRY_OVERHEAD_SIZE,
  };
}

/** Holds a slot of the queue `exports` until the download ends. A refused export is not audited. */
async function createArchiveResponse(
  context: Context,
  content: ExportContent,
  auditExport: () => Promise<void>,
): Promise<BinaryResponse> {
  const releaseSlot = await acquireQueueSlot(context, 'exports');
  try {
    await assertDirectoryWritable(context);
    await auditExport();
    const body = await createArchiveStream(context, content);
    return new BinaryResponse({
      contentType: ARCHIVE_CONTENT_TYPE,
      fileName: `cuspline-${getLocalDate(context.now, content.timeZone)}.zip`,
      body: body.once('close', releaseSlot),
    });
  } catch (error) {
    releaseSlot();
    throw error;
  }
}

export function getOrganisationExportSummary(
  context: MemberContext,
): Promise<ExportSummary> {
  const { organisation, now } = context;
  return summarizeContent(context, buildOrganisationContent(organisation, now));
}

export function exportOrganisation(
  context: MemberContext,
): Promise<BinaryResponse> {
  const { organisation, now } = context;
  return createArchiveResponse(
    context,
    buildOrganisationContent(organisation, now),
    () =>
      recordAuditEntry(context, {
        organisationId: organisation.id,
        action: 'organisation_exported',
      }),
  );
}

export function getUserExportSummary(
  context: UserContext,
): Promise<ExportSummary> {
  return summarizeContent(context, buildUserContent(context.userId));
}

async function auditUserExport(context: UserContext): Promise<void> {
  const { db, userId } = context;
  for (const patient of await repository.listLinkedPatients(db, userId)) {
    await recordAuditEntry(context, {
      organisationId: patient.clinicId,
      action: 'user_data_exported',
      patientId: patient.patientId,
    });
  }
}

export function exportUserData(context: UserContext): Promise<BinaryResponse> {
  return createArchiveResponse(context, buildUserContent(context.userId), () =>
    auditUserExport(context),
  );
}
