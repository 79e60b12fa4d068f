import { useTranslation } from 'react-i18next';
import { layout } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface PeriodSelectorProps {
  label: string;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

/** Steps through months or days. */
export function PeriodSelector({
  label,
  hasNext,
  onStep,
}: PeriodSelectorProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('common.previous')}
        onPress={() => onStep(-1)}
      />
      <AppText variant="value" isCentered style={layout.fill}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('common.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
