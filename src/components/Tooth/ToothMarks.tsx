import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { ToothMark } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { colors, spacing, tones } from '../../styles';
import { AppText, Row } from '../common';
import { getMarkShape } from './markShapes';
import type { ToothKind } from './teeth';

/** Planned work is dashed and done work has a tick, so that the states differ by more than colour. */
const MARK_STYLES = {
  existing: { fill: colors.finding, stroke: colors.finding },
  planned: {
    fill: colors.plannedFill,
    stroke: colors.warning,
    strokeDasharray: '2.4,1.4',
  },
  done: { fill: tones.success.edge, stroke: colors.success },
};

export function DoneTick({ x, y }: { x: number; y: number }) {
  return (
    <G>
      <Circle cx={x} cy={y} r={5} fill={colors.success} />
      <Path
        d={`M${x - 2.5} ${y}l1.8 2l3.2 -3.8`}
        fill="none"
        stroke={colors.surface}
        strokeWidth={1.4}
      />
    </G>
  );
}

export function MarkPath({ kind, mark }: { kind: ToothKind; mark: ToothMark }) {
  const shape = getMarkShape(kind, mark);
  const style = MARK_STYLES[mark.state];
  return shape ? (
    <Path
      {...style}
      d={shape.path}
      fill={shape.isFilled ? style.fill : 'none'}
      strokeWidth={shape.isFilled ? 1.2 : 2.2}
    />
  ) : null;
}

export function MarkLegend() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden style={styles.legend}>
      {enumValues.ToothMarkState.map(state => (
        <Row key={state} style={styles.entry}>
          <Svg width={14} height={14} viewBox="0 0 12 12">
            {state === 'done' ? (
              <DoneTick x={6} y={6} />
            ) : (
              <Circle {...MARK_STYLES[state]} cx={6} cy={6} r={4.5} />
            )}
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {t(`plans.markStates.${state}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  entry: { gap: spacing.xs },
});
