import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { getLayoutDirection } from '../../utils/language/i18n';
import { CheckboxRow, SegmentedControl } from '../common';
import {
  chooseChartView,
  listQuadrantTeeth,
  listViewDentitions,
  QUADRANTS,
  type Quadrant,
} from './teeth';
import { ToothChart } from './ToothChart';

interface ToothPickerProps {
  selectedTeeth: readonly number[];
  onToggle(tooth: number): void;
}

/** The chart, and below it one quadrant at a time with full-size touch targets. */
export function ToothPicker({ selectedTeeth, onToggle }: ToothPickerProps) {
  const { t } = useTranslation();
  const [view, setView] = useState(chooseChartView(selectedTeeth));
  const [quadrant, setQuadrant] = useState(
    () => QUADRANTS.find(hasSelectedTooth) ?? QUADRANTS[0],
  );

  function listTeeth(listedQuadrant: Quadrant) {
    return listViewDentitions(view).flatMap(dentition =>
      listQuadrantTeeth(dentition, listedQuadrant),
    );
  }

  function hasSelectedTooth(candidate: Quadrant): boolean {
    return listTeeth(candidate).some(({ tooth }) =>
      selectedTeeth.includes(tooth),
    );
  }

  /** `row` runs from left to right in every language, as on the chart. */
  function renderQuadrantRow(row: Quadrant[]) {
    const options = row.map(value => ({
      value,
      label: t(`plans.quadrants.${value}`),
    }));
    return (
      <SegmentedControl
        isTinted
        options={getLayoutDirection() === 'rtl' ? options.reverse() : options}
        value={quadrant}
        onChange={setQuadrant}
      />
    );
  }

  return (
    <>
      <ToothChart
        view={view}
        selectedTeeth={selectedTeeth}
        onChangeView={setView}
        onPressTooth={onToggle}
      />
      <View style={styles.quadrants}>
        {renderQuadrantRow(['upperRight', 'upperLeft'])}
        {renderQuadrantRow(['lowerRight', 'lowerLeft'])}
      </View>
      <View style={styles.grid}>
        {listTeeth(quadrant).map(({ tooth, name }) => (
          <View key={tooth} style={styles.cell}>
            <CheckboxRow
              label={String(tooth)}
              description={name}
              value={selectedTeeth.includes(tooth)}
              onChange={() => onToggle(tooth)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  quadrants: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%' },
});
