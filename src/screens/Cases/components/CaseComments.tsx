import { useTranslation } from 'react-i18next';
import { AppText, Button, TitledCard } from '../../../components/common';
import type { LabCaseDetail } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { CaseComment } from './CaseComment';
import { CommentSheet } from './CommentSheet';

export function CaseComments({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const canComment = labCase.allowedActions.includes('comment');
  if (!canComment && labCase.comments.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('cases.comments.title')}>
      {labCase.comments.length === 0 && (
        <AppText color="textSecondary">{t('cases.comments.empty')}</AppText>
      )}
      {labCase.comments.map(comment => (
        <CaseComment key={comment.id} labCase={labCase} comment={comment} />
      ))}
      {canComment && (
        <Button
          variant="outline"
          icon="chatbubble-outline"
          label={t('cases.comments.add')}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <CommentSheet caseId={labCase.id} onClose={sheet.close} />
      )}
    </TitledCard>
  );
}
