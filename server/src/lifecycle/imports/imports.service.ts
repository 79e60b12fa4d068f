import { lockOrganisation } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import {
  assertTransition,
  ConflictError,
  HttpError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import { eraseFiles, findUploadedFile } from '../../platform/index.js';
import type { OrganisationType } from '../../shared/roles.js';
import { addTime } from '../../shared/time.js';
import { canDeleteImport, IMPORT_TRANSITIONS } from './importRules.js';
import * as repository from './imports.repository.js';
import type {
  ImportKind,
  ImportOptions,
  ListImport,
  NewImport,
} from './imports.schemas.js';
import {
  buildPreview,
  type ImportPlan,
  type OrganisationContext,
} from './plan.js';
import { planImport } from './planImport.js';
import { replaceProblems } from './problems.service.js';
import { hasRunningImport, startRun } from './runs.repository.js';

const RETENTION_HOURS = 2;

const ORGANISATION_TYPES: Record<ImportKind, OrganisationType> = {
  patients: 'clinic',
  products: 'store',
};

interface PlannedImport extends NewImport {
  fileName: string;
  plan: ImportPlan;
}

function getRetentionPeriod({ now }: Context) {
  return { now, expiresAt: addTime(now, { hours: RETENTION_HOURS }) };
}

export async function getStoredImport(
  { db, organisation, now }: OrganisationContext,
  id: string,
): Promise<repository.StoredImport> {
  return requireFound(
    await repository.findImport(db, organisation.id, id, now),
    'import',
  );
}

export function getSource({
  kind,
  fileId,
}: repository.StoredImport): NewImport {
  return { kind, fileId: requireFound(fileId ?? undefined, 'file') };
}

async function lockImport(
  context: MemberContext,
  id: string,
): Promise<repository.StoredImport> {
  await repository.lockImport(context.db, context.organisation.id, id);
  return getStoredImport(context, id);
}

export async function getImport(
  context: MemberContext,
  id: string,
): Promise<ListImport> {
  const { fileId, options, ...listImport } = await getStoredImport(context, id);
  return listImport;
}

/** Deletes a rejected file at once, because the job for unreferenced files would keep it for a day. */
export async function planNewImport(
  context: MemberContext,
  source: NewImport,
): Promise<PlannedImport> {
  const { organisation } = context;
  if (ORGANISATION_TYPES[source.kind] !== organisation.type) {
    throw new InvalidFieldError(
      'kind',
      'invalid',
      `organisation type ${organisation.type} cannot import ${source.kind}`,
    );
  }
  const owner = { organisationId: organisation.id };
  const file = await findUploadedFile(context, owner, source.fileId);
  if (!file) {
    throw new InvalidFieldError(
      'fileId',
      'file_not_found',
      'fileId must refer to a file that the user uploaded to the organisation',
    );
  }
  try {
    const plan = await planImport(context, source, {});
    return { ...source, fileName: file.name, plan };
  } catch (error) {
    if (error instanceof HttpError) {
      await runInTransaction(context, transaction =>
        eraseFiles(transaction, [file.id]),
      );
    }
    throw error;
  }
}

/** Returns the id of the new import. */
export async function createImport(
  context: MemberContext,
  { plan, ...source }: PlannedImport,
): Promise<string> {
  const { id } = await repository.insertImport(
    context.db,
    context.organisation.id,
    { ...source, preview: buildPreview(plan) },
    getRetentionPeriod(context),
  );
  await replaceProblems(context, id, plan);
  return id;
}

/** A different encoding or sheet has different columns, so the options that refer to columns are reset. */
function mergeOptions(
  options: ImportOptions,
  changes: ImportOptions,
): ImportOptions {
  return 'encoding' in changes || 'sheetIndex' in changes
    ? changes
    : { ...options, ...changes };
}

interface ImportUpdate {
  options: ImportOptions;
  plan: ImportPlan;
}

export async function planImportUpdate(
  context: MemberContext,
  id: string,
  changes: ImportOptions,
): Promise<ImportUpdate> {
  const stored = await getStoredImport(context, id);
  assertTransition(IMPORT_TRANSITIONS, stored.status, 'preview');
  const options = mergeOptions(stored.options, changes);
  return {
    options,
    plan: await planImport(context, getSource(stored), options),
  };
}

export async function updateImport(
  context: MemberContext,
  id: string,
  { options, plan }: ImportUpdate,
  version: number | undefined,
): Promise<void> {
  // The import may have been started while the file was being read.
  const stored = await lockImport(context, id);
  assertTransition(IMPORT_TRANSITIONS, stored.status, 'preview');
  assertCurrentVersion(stored, version);
  await repository.updatePreview(context.db, id, {
    options,
    preview: buildPreview(plan),
  });
  await replaceProblems(context, id, plan);
}

export async function startImport(
  context: MemberContext,
  id: string,
  { version }: Decision,
): Promise<Pick<ListImport, 'id' | 'status'>> {
  const { db, organisation, userId, requestId } = context;
  await lockOrganisation(context);
  const stored = await lockImport(context, id);
  assertTransition(IMPORT_TRANSITIONS, stored.status, 'running');
  assertCurrentVersion(stored, version);
  const { blocker } = stored.preview.layout;
  if (blocker) {
    throw new ConflictError(
      blocker,
      `the import cannot start while preview.layout.blocker is ${blocker}`,
    );
  }
  if (await hasRunningImport(db, organisation.id)) {
    throw new ConflictError(
      'import_running',
      'another import of the organisation is running',
    );
  }
  await startRun(db, id, { userId, requestId }, getRetentionPeriod(context));
  return { id, status: 'running' };
}

/** Deletes the file, the preview and the problems. Imported records stay. */
export async function deleteImport(
  context: MemberContext,
  id: string,
): Promise<void> {
  const stored = await lockImport(context, id);
  if (!canDeleteImport(stored)) {
    throw new ConflictError(
      'import_running',
      'a running import cannot be deleted',
    );
  }
  await repository.deleteImport(context.db, id);
  await eraseFiles(context, stored.fileId ? [stored.fileId] : []);
}
