import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ProgressBar,
  Row,
  ScrollContent,
} from '../../../components/common';
import { layout } from '../../../styles';
import { ImportStepper } from './ImportStepper';

export function ProgressStep({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const title = t(progress === 0 ? 'imports.reading' : 'imports.saving');
  return (
    <ScrollContent>
      <ImportStepper step="import" />
      <Card>
        <Row>
          <AppText role="heading" variant="heading" style={layout.fill}>
            {title}
          </AppText>
          <AppText variant="value" color="primary">
            {t('common.percent', { percent: Math.floor(progress * 100) })}
          </AppText>
        </Row>
        <ProgressBar label={title} fraction={progress} />
        <AppText color="textSecondary">{t('imports.canLeave')}</AppText>
      </Card>
    </ScrollContent>
  );
}
