import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ExpandableText,
  ListRow,
  MenuButton,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useDeleteLabCaseCommentMutation,
  type LabCase,
  type LabCaseComment,
} from '../../../services/api/generated';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { colors, radii, spacing } from '../../../styles';
import { formatInstantDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatUserName } from '../../../utils/userNames';
import { CaseFileGrid } from './CaseFileGrid';
import { CommentSheet } from './CommentSheet';

interface CaseCommentProps {
  labCase: LabCase;
  comment: LabCaseComment;
}

export function CaseComment({ labCase, comment }: CaseCommentProps) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const confirmDeletion = useDeletion();
  const editSheet = useDisclosure();
  const canComment = labCase.allowedActions.includes('comment');
  const [deleteComment] = useDeleteLabCaseCommentMutation();
  const { text, createdAt } = comment;
  const authorName = formatUserName(comment.authorName);
  const isOwn = comment.authorOrgId === organisationId;

  function handleDelete() {
    return confirmDeletion({
      title: t('cases.comments.delete'),
      message: t('cases.comments.deleteMessage', { name: authorName }),
      run: () =>
        deleteComment({
          organisationId,
          id: labCase.id,
          commentId: comment.id,
        }).unwrap(),
      successMessage: t('cases.comments.deleted'),
    });
  }

  const menu = (
    <MenuButton
      title={t('cases.comments.comment')}
      items={[
        {
          icon: 'create-outline',
          title: t('cases.comments.edit'),
          onPress: editSheet.open,
        },
        {
          icon: 'trash-outline',
          title: t('cases.comments.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
  return (
    <View style={[styles.comment, isOwn ? styles.own : styles.other]}>
      <ListRow
        title={authorName}
        subtitle={joinDetails(
          formatInstantDateTime(createdAt, timeZone),
          comment.isEdited && t('cases.comments.edited'),
        )}
        trailing={isOwn && canComment && menu}
      />
      {text !== '' && <ExpandableText text={text} collapsedLineCount={8} />}
      <CaseFileGrid caseId={labCase.id} files={comment.attachments} />
      {editSheet.isOpen && (
        <CommentSheet
          caseId={labCase.id}
          comment={comment}
          onClose={editSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  comment: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  own: { marginStart: spacing.xl, backgroundColor: colors.surfaceTint },
  other: { marginEnd: spacing.xl, backgroundColor: colors.surfaceMuted },
});
