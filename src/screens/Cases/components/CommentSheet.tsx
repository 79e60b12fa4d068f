import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../components/common';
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

export function CommentSheet({ caseId, comment, onClose }: CommentSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [createComment] = useCreateLabCaseCommentMutation();
  const [updateComment] = useUpdateLabCaseCommentMutation();
  const form = useApiForm({
    defaultValues: {
      text: comment?.text ?? '',
      attachments: getCaseAttachments(
        organisationId,
        caseId,
        comment?.attachments ?? [],
      ),
    },
    fieldNames: { attachmentFileIds: 'attachments' },
    async onSubmit({ text, attachments }, idempotency) {
      const request = {
        organisationId,
        id: caseId,
        body: { text, attachmentFileIds: attachments.map(file => file.id) },
      };
      if (comment) {
        await updateComment({ ...request, commentId: comment.id }).unwrap();
      } else {
        await createComment({ ...request, ...idempotency }).unwrap();
      }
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
