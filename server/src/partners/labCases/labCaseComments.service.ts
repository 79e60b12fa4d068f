import type { MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  ForbiddenError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { assertPatientExists, lockLabCase } from './labCaseAccess.js';
import { notifyPartner } from './labCaseActivity.service.js';
import * as repository from './labCaseComments.repository.js';
import { replaceGroupFiles } from './labCaseFiles.service.js';
import type { CommentChanges, CommentInput } from './labCaseInputs.schemas.js';
import type { LabCaseComment } from './labCases.schemas.js';

const MAX_COMMENT_COUNT = 200;

function assertHasContent(text: string, fileIds: string[]): void {
  if (text === '' && fileIds.length === 0) {
    throw new InvalidFieldError(
      'text',
      'required',
      'text and attachmentFileIds must not both be empty',
    );
  }
}

async function getComment(
  { db }: MemberContext,
  caseId: string,
  id: string,
): Promise<LabCaseComment> {
  return requireFound(await repository.findComment(db, caseId, id), 'comment');
}

async function getOwnComment(
  context: MemberContext,
  caseId: string,
  id: string,
): Promise<LabCaseComment> {
  const comment = await getComment(context, caseId, id);
  if (comment.authorOrgId !== context.organisation.id) {
    throw new ForbiddenError(
      "only the author's organisation can change a comment",
    );
  }
  return comment;
}

/** Returns whether the comment's files changed. */
function replaceCommentFiles(
  context: MemberContext,
  caseId: string,
  commentId: string,
  fileIds: string[],
): Promise<boolean> {
  return replaceGroupFiles(
    context,
    { caseId, purpose: 'comment', commentId },
    'attachmentFileIds',
    fileIds,
  );
}

export async function createComment(
  context: MemberContext,
  caseId: string,
  { text = '', attachmentFileIds = [] }: CommentInput,
): Promise<LabCaseComment> {
  const labCase = await lockLabCase(context, caseId);
  assertPatientExists(labCase);
  assertHasContent(text, attachmentFileIds);
  assertBelowLimit(labCase.commentCount, MAX_COMMENT_COUNT, 'comments');
  const id = await repository.insertComment(context.db, {
    caseId,
    authorOrgId: context.organisation.id,
    authorUserId: context.userId,
    text,
    createdAt: context.now,
  });
  await replaceCommentFiles(context, caseId, id, attachmentFileIds);
  await notifyPartner(context, labCase, 'commented');
  return getComment(context, caseId, id);
}

export async function updateComment(
  context: MemberContext,
  caseId: string,
  id: string,
  changes: CommentChanges,
): Promise<LabCaseComment> {
  const labCase = await lockLabCase(context, caseId);
  const comment = await getOwnComment(context, caseId, id);
  assertCurrentVersion(comment, changes.version);
  const text = changes.text ?? comment.text;
  const fileIds =
    changes.attachmentFileIds ?? comment.attachments.map(file => file.id);
  assertHasContent(text, fileIds);
  const hasChangedFiles = await replaceCommentFiles(
    context,
    caseId,
    id,
    fileIds,
  );
  if (text !== comment.text || hasChangedFiles) {
    await repository.updateComment(context.db, id, text, context.now);
    await notifyPartner(context, labCase, 'comment_edited');
  }
  return getComment(context, caseId, id);
}

export async function deleteComment(
  context: MemberContext,
  caseId: string,
  id: string,
): Promise<void> {
  const labCase = await lockLabCase(context, caseId);
  await getOwnComment(context, caseId, id);
  await replaceCommentFiles(context, caseId, id, []);
  await repository.deleteComment(context.db, id);
  await notifyPartner(context, labCase, 'comment_deleted');
}
