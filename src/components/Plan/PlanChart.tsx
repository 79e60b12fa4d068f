import { useState } from 'react';
import type { ToothMark } from '../../services/api/generated';
import { Card } from '../common';
import { chooseChartView, type ChartView } from '../Tooth/teeth';
import { ToothChart, type ToothChartProps } from '../Tooth/ToothChart';
import { MarkLegend } from '../Tooth/ToothMarks';

interface PlanChartProps extends Pick<
  ToothChartProps,
  'selectedTeeth' | 'onPressTooth'
> {
  marks: ToothMark[];
  /** Chooses the dentitions that a child's chart shows first. */
  age?: number | null;
}

export function PlanChart({ marks, age, ...chartProps }: PlanChartProps) {
  const [chosenView, setChosenView] = useState<ChartView>();
  const defaultView = chooseChartView(
    marks.map(mark => mark.tooth),
    age,
  );
  return (
    <Card>
      <ToothChart
        {...chartProps}
        view={chosenView ?? defaultView}
        marks={marks}
        onChangeView={setChosenView}
      />
      <MarkLegend />
    </Card>
  );
}
