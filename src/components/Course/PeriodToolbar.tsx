import { useTranslation } from 'react-i18next';
import type { CoursePeriod } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { SegmentedControl, Toolbar } from '../common';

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
        options={enumValues.CoursePeriod.map(value => ({
          value,
          label: t(`academy.periods.${value}`),
        }))}
      />
    </Toolbar>
  );
}
