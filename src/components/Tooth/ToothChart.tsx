import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ToothMark } from '../../services/api/generated';
import { colors, spacing } from '../../styles';
import { getLayoutDirection, i18n } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';
import { AppText, ChipGroup, Divider, Row, Touchable } from '../common';
import {
  formatTeeth,
  getDentition,
  listQuadrantTeeth,
  listViewDentitions,
  type ChartView,
  type Dentition,
  type ToothDescription,
} from './teeth';
import { DRAWING_HEIGHT, ToothDrawing } from './ToothDrawing';
import { TOOTH_SHAPES } from './toothShapes';

const CHART_VIEWS = ['permanent', 'primary', 'mixed'] as const;

export interface ToothChartProps {
  view: ChartView;
  marks?: ToothMark[];
  selectedTeeth?: readonly number[];
  onChangeView(view: ChartView): void;
  onPressTooth?(tooth: number): void;
}

/** Example: `Existing: Filling MO`. */
function describeMark({ type, state, surfaces }: ToothMark): string {
  const stateLabel = i18n.t(`plans.markStates.${state}`);
  return type === 'other'
    ? stateLabel
    : `${stateLabel}: ${i18n.t(`plans.marks.${type}`)} ${surfaces.join('')}`.trim();
}

/** Both arches as the dentist faces them: the patient's right is on the left in every language. */
export function ToothChart({
  view,
  marks = [],
  selectedTeeth = [],
  onChangeView,
  onPressTooth,
}: ToothChartProps) {
  const { t } = useTranslation();
  const ltrRow =
    getLayoutDirection() === 'rtl' ? styles.reversedRow : styles.row;
  const dentitions = listViewDentitions(view);
  const hiddenTeeth = [
    ...new Set([...marks.map(mark => mark.tooth), ...selectedTeeth]),
  ].filter(tooth => !dentitions.includes(getDentition(tooth)));

  /** The dentition that is out of view shows how many of its teeth are marked. */
  function getViewOption(value: ChartView) {
    const label = t(`plans.dentitions.${value}`);
    const hasHiddenTeeth = hiddenTeeth
      .map(getDentition)
      .some(dentition => dentition === value);
    return {
      value,
      label: hasHiddenTeeth ? `${label} (${hiddenTeeth.length})` : label,
    };
  }

  function renderTooth({ name, ...description }: ToothDescription) {
    const { tooth, quadrant, kind } = description;
    const { width } = TOOTH_SHAPES[kind];
    const toothMarks = marks.filter(mark => mark.tooth === tooth);
    const isSelected = selectedTeeth.includes(tooth);
    const props = {
      'aria-label': joinDetails(
        formatTeeth([tooth]),
        t(`plans.quadrants.${quadrant}`),
        name,
        ...toothMarks.map(describeMark),
        isSelected && t('plans.selected'),
      ),
      style: { flex: width, aspectRatio: width / DRAWING_HEIGHT },
      children: (
        <ToothDrawing
          {...description}
          marks={toothMarks}
          isSelected={isSelected}
        />
      ),
    };
    return onPressTooth ? (
      <Touchable key={tooth} {...props} onPress={() => onPressTooth(tooth)} />
    ) : (
      <View key={tooth} accessible role="img" {...props} />
    );
  }

  function renderArch(dentition: Dentition, jaw: 'upper' | 'lower') {
    return (
      <View
        key={dentition}
        style={[
          ltrRow,
          styles.arch,
          styles[dentition === 'primary' ? view : dentition],
        ]}
      >
        {listQuadrantTeeth(dentition, `${jaw}Right`).reverse().map(renderTooth)}
        <View style={styles.midline} />
        {listQuadrantTeeth(dentition, `${jaw}Left`).map(renderTooth)}
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <Row style={styles.heading}>
        <AppText role="heading" variant="value">
          {t('plans.toothChart')}
        </AppText>
        <ChipGroup
          options={CHART_VIEWS.map(getViewOption)}
          value={view}
          onChange={onChangeView}
        />
      </Row>
      <View>
        {dentitions.map(dentition => renderArch(dentition, 'upper'))}
        <Divider />
        {dentitions.map(dentition => renderArch(dentition, 'lower')).reverse()}
      </View>
      <View style={[ltrRow, styles.sideLabels]}>
        <AppText variant="caption" color="textSecondary">
          {t('plans.patientRight')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('plans.patientLeft')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  chart: { gap: spacing.xs },
  // Sixteen teeth need some of the container's padding; ten would grow too tall at full width.
  permanent: { marginHorizontal: -spacing.sm },
  primary: { marginHorizontal: spacing.xl },
  // Gives the primary teeth the scale of the permanent ones around them.
  mixed: { marginHorizontal: '16%' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  arch: { alignItems: 'center', paddingVertical: 2 },
  midline: {
    alignSelf: 'stretch',
    width: 1,
    marginHorizontal: 1,
    marginVertical: -2,
    backgroundColor: colors.border,
  },
  sideLabels: { justifyContent: 'space-between' },
});
