import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanItem } from '../../services/api/generated';
import { getAge } from '../../utils/dates';
import { Card } from '../common';
import { chooseDentition } from '../Tooth/teeth';
import { ToothChart, type ToothMark } from '../Tooth/ToothChart';
import { PLAN_STATUS_TONES } from './planStatuses';

// A later status replaces an earlier one, so a tooth with any work left shows as planned.
const MARKED_STATUSES = ['done', 'planned'] as const;

// From about this age, most of a child's teeth are permanent.
const PERMANENT_DENTITION_AGE = 10;

interface PlanChartProps {
  items: PlanItem[];
  /** Chooses the dentition that an empty chart shows first. */
  birthDate?: string | null;
  onPressTooth?(tooth: number): void;
}

export function PlanChart({ items, birthDate, onPressTooth }: PlanChartProps) {
  const { t } = useTranslation();
  const marks = new Map<number, ToothMark>();
  for (const status of MARKED_STATUSES) {
    const mark = {
      tone: PLAN_STATUS_TONES[status],
      label: t(`plans.statuses.${status}`),
    };
    for (const item of items) {
      if (item.tooth !== null && item.status === status) {
        marks.set(item.tooth, mark);
      }
    }
  }
  const isChild = birthDate && getAge(birthDate) < PERMANENT_DENTITION_AGE;
  const [dentition, setDentition] = useState(
    chooseDentition([...marks.keys()], isChild ? 'primary' : 'permanent'),
  );

  return (
    <Card>
      <ToothChart
        dentition={dentition}
        marks={marks}
        onChangeDentition={setDentition}
        onPressTooth={onPressTooth}
      />
    </Card>
  );
}
