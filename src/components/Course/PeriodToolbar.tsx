import { useTranslation } from 'react-i18next';
import type { CoursePeriod } from '../../services/api/generated';
import { SegmentedControl, Toolbar } from '../common';

const PERIODS: CoursePeriod[] = ['upcoming', 'past'];

interface PeriodToolbarProps {
  value: CoursePeriod;
  onChange(period: CoursePeriod): void;
}

export function PeriodToolbar(props: PeriodToolbarProps) {
  const { t } = useTranslation();
  return (
    <Toolbar>
      <SegmentedControl
        {...props}
        options={PERIODS.map(value => ({
          value,
          label: t(`academy.periods.${value}`),
        }))}
      />
    </Toolbar>
  );
}
