import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing, type Tone } from '../../styles';
import { getLayoutDirection } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';
import { AppText, ChipGroup, Divider, Row, Touchable } from '../common';
import {
  formatTeeth,
  getDentition,
  listQuadrantTeeth,
  type Dentition,
  type Quadrant,
  type ToothDescription,
} from './teeth';
import { DRAWING_HEIGHT, ToothDrawing } from './ToothDrawing';
import { TOOTH_SHAPES } from './toothShapes';

const DENTITIONS = ['permanent', 'primary'] as const;

export interface ToothMark {
  tone: Tone;
  /** What the colour means; read by screen readers. */
  label: string;
}

interface ToothChartProps {
  dentition: Dentition;
  /** The coloured teeth, by FDI number. */
  marks: ReadonlyMap<number, ToothMark>;
  onChangeDentition(dentition: Dentition): void;
  onPressTooth?(tooth: number): void;
}

/** Both arches as the dentist faces them: the patient's right is on the left in every language. */
export function ToothChart({
  dentition,
  marks,
  onChangeDentition,
  onPressTooth,
}: ToothChartProps) {
  const { t } = useTranslation();
  const ltrRow =
    getLayoutDirection() === 'rtl' ? styles.reversedRow : styles.row;

  /** The dentition that is out of view shows how many of its teeth are marked. */
  function getDentitionOption(value: Dentition) {
    const label = t(`plans.dentitions.${value}`);
    const markCount = [...marks.keys()].filter(
      tooth => getDentition(tooth) === value,
    ).length;
    return {
      value,
      label:
        value !== dentition && markCount > 0
          ? `${label} (${markCount})`
          : label,
    };
  }

  function renderTooth({ name, ...description }: ToothDescription) {
    const { tooth, quadrant, kind } = description;
    const { width } = TOOTH_SHAPES[kind];
    const mark = marks.get(tooth);
    const props = {
      'aria-label': joinDetails(
        formatTeeth([tooth]),
        t(`plans.quadrants.${quadrant}`),
        name,
        mark?.label,
      ),
      style: { flex: width, aspectRatio: width / DRAWING_HEIGHT },
      children: <ToothDrawing {...description} tone={mark?.tone} />,
    };
    return onPressTooth ? (
      <Touchable key={tooth} {...props} onPress={() => onPressTooth(tooth)} />
    ) : (
      <View key={tooth} accessible role="img" {...props} />
    );
  }

  function renderArch(rightQuadrant: Quadrant, leftQuadrant: Quadrant) {
    return (
      <View style={[ltrRow, styles.arch]}>
        {listQuadrantTeeth(dentition, rightQuadrant).reverse().map(renderTooth)}
        <View style={styles.midline} />
        {listQuadrantTeeth(dentition, leftQuadrant).map(renderTooth)}
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <Row>
        <AppText role="heading" variant="value" style={layout.fill}>
          {t('plans.toothChart')}
        </AppText>
        <ChipGroup
          options={DENTITIONS.map(getDentitionOption)}
          value={dentition}
          onChange={onChangeDentition}
        />
      </Row>
      <View style={styles[dentition]}>
        {renderArch('upperRight', 'upperLeft')}
        <Divider />
        {renderArch('lowerRight', 'lowerLeft')}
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
  chart: { gap: spacing.xs },
  // Sixteen teeth need some of the container's padding; ten would grow too tall at full width.
  permanent: { marginHorizontal: -spacing.sm },
  primary: { marginHorizontal: spacing.xl },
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
