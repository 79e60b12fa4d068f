import { useTranslation } from 'react-i18next';
import { AppText, Card, ListCard } from '../../../components/common';
import { ExplanationRow } from './ExplanationRow';

const STAGES = [
  { name: 'now', icon: 'eye-off-outline' },
  { name: 'erased', icon: 'trash-outline' },
  { name: 'kept', icon: 'archive-outline' },
] as const;

interface DeletionSummaryProps {
  subject: 'account' | 'organisation';
  /** Already formatted. */
  completionDate: string;
}

export function DeletionSummary({
  subject,
  completionDate,
}: DeletionSummaryProps) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <AppText variant="label" isCentered>
          {t(`deletion.${subject}.dateLabel`)}
        </AppText>
        <AppText variant="figure" color="danger" isCentered>
          {completionDate}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`deletion.${subject}.undoHint`)}
        </AppText>
      </Card>
      <ListCard>
        {STAGES.map(({ name, icon }) => (
          <ExplanationRow
            key={name}
            icon={icon}
            title={t(`deletion.stages.${name}`)}
            body={t(`deletion.${subject}.${name}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
