import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../components/common';
import type { Attachment } from '../../../components/File/attachment';
import { AttachmentsField } from '../../../components/File/AttachmentsField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateLabCaseCommentMutation,
  useUpdateLabCaseCommentMutation,
  type LabCaseComment,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getCaseAttachments } from './caseFiles';

interface CommentSheetProps {
  caseId: string;
  /** The comment to edit; omitted for a new one. */
  comment?: LabCaseComment;
  onClose(): void;
}

function getBody({
  text,
  attachments,
}: {
  text: string;
  attachments: Attachment[];
}) {
  return { text, attachmentFileIds: attachments.map(file => file.id) };
}

export function CommentSheet({ caseId, comment, onClose }: CommentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [createComment] = useCreateLabCaseCommentMutation();
  const [updateComment] = useUpdateLabCaseCommentMutation();
  const form = useApiForm({
    record: comment,
    defaultValues: {
      text: comment?.text ?? '',
      attachments: getCaseAttachments(
        organisationId,
        caseId,
        comment?.attachments ?? [],
      ),
    },
    fieldNames: { attachmentFileIds: 'attachments' },
    async onSubmit(values, idempotency) {
      const args = { organisationId, id: caseId, ...idempotency };
      const request = comment
        ? updateComment({
            ...args,
            commentId: comment.id,
            body: form.getChanges(getBody),
          })
        : createComment({ ...args, body: getBody(values) });
      await request.unwrap();
      showToast(comment ? t('common.saved') : t('cases.comments.sent'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={comment ? t('cases.comments.edit') : t('cases.comments.add')}
      form={form}
      submitLabel={comment ? undefined : t('partners.send')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('cases.comments.comment')}
        multiline
        maxLength={inputLimits.createLabCaseComment.text.maxLength}
      />
      <AttachmentsField
        control={form.control}
        name="attachments"
        label={t('cases.attachments')}
      />
    </FormSheet>
  );
}
