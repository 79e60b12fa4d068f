import { useTranslation } from 'react-i18next';
import {
  AppText,
  ProgressBar,
  ScrollContent,
  TitledCard,
} from '../../../components/common';
import { ImportStepper } from './ImportStepper';

export function ProgressStep({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const title = t(progress === 0 ? 'imports.reading' : 'imports.saving');
  return (
    <ScrollContent>
      <ImportStepper step="import" />
      <TitledCard
        title={title}
        trailing={
          <AppText variant="value" color="primary">
            {t('common.percent', { percent: Math.floor(progress * 100) })}
          </AppText>
        }
      >
        <ProgressBar label={title} fraction={progress} />
        <AppText color="textSecondary">{t('imports.canLeave')}</AppText>
      </TitledCard>
    </ScrollContent>
  );
}
