import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  AppText,
  Row,
  TitledCard,
  Touchable,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { MonthTotals } from '../../../services/api/generated';
import {
  colors,
  layout,
  radii,
  spacing,
  textStyles,
  tones,
} from '../../../styles';
import { formatDate } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import { formatMoney } from '../../../utils/money';
import { isolateLtr } from '../../../utils/text';
import { createChartScale, type ChartScale } from './chartScale';

const PLOT_HEIGHT = 104;
const AXIS_WIDTH = 48;
const BAR_WIDTH = 13;

const SERIES = [
  { name: 'income', color: colors.accent },
  { name: 'expenses', color: tones.warning.edge },
] as const;

const TICK_UNITS = [
  { name: 'billions', size: 1e9 },
  { name: 'millions', size: 1e6 },
  { name: 'thousands', size: 1e3 },
] as const;

interface IncomeChartProps {
  months: MonthTotals[];
  onSelectMonth(month: string): void;
}

function formatTick(tick: number): string {
  const unit = TICK_UNITS.find(({ size }) => Math.abs(tick) >= size);
  return unit
    ? i18n.t(`reports.${unit.name}`, {
        value: isolateLtr(String(tick / unit.size)),
      })
    : isolateLtr(String(tick));
}

/** A negative value, as in a month of refunds, hangs below the zero line. */
function Bar({
  value,
  color,
  scale,
}: {
  value: number;
  color: string;
  scale: ChartScale;
}) {
  const top = scale.getOffset(Math.max(value, 0));
  const bottom = scale.getOffset(Math.min(value, 0));
  return (
    <Svg width={BAR_WIDTH} height={PLOT_HEIGHT}>
      <Rect
        y={top}
        width={BAR_WIDTH}
        height={bottom - top}
        rx={3}
        fill={color}
      />
    </Svg>
  );
}

export function IncomeChart({ months, onSelectMonth }: IncomeChartProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const values = months.flatMap(({ income, expenses }) => [
    Number(income),
    Number(expenses),
  ]);
  if (values.every(value => value === 0)) {
    return null;
  }
  const scale = createChartScale(values, PLOT_HEIGHT);
  return (
    <TitledCard
      title={t('reports.lastSixMonths')}
      trailing={SERIES.map(({ name, color }) => (
        <Row key={name} style={styles.legendItem}>
          <View style={[styles.legendDot, { backgroundColor: color }]} />
          <AppText variant="caption" color="textSecondary">
            {t(`reports.${name}`)}
          </AppText>
        </Row>
      ))}
    >
      <View style={styles.plot}>
        {scale.ticks.map(tick => (
          <View
            key={tick}
            aria-hidden
            style={[styles.tick, { top: scale.getOffset(tick) }]}
          >
            <AppText
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {formatTick(tick)}
            </AppText>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View style={styles.columns}>
          {months.map(totals => (
            <Touchable
              key={totals.month}
              aria-label={t('reports.monthSummary', {
                month: formatDate(totals.month, 'month'),
                income: formatMoney(totals.income, organisation),
                expenses: formatMoney(totals.expenses, organisation),
              })}
              style={layout.fill}
              onPress={() => onSelectMonth(totals.month)}
            >
              <View style={styles.bars}>
                {SERIES.map(({ name, color }) => (
                  <Bar
                    key={name}
                    value={Number(totals[name])}
                    color={color}
                    scale={scale}
                  />
                ))}
              </View>
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.monthLabel}
              >
                {formatDate(totals.month, 'shortMonth')}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  legendItem: { gap: spacing.xs },
  legendDot: { width: 8, height: 8, borderRadius: radii.pill },
  plot: { marginTop: spacing.sm },
  tick: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: textStyles.caption.lineHeight,
    marginTop: -textStyles.caption.lineHeight / 2,
  },
  tickLabel: { minWidth: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  columns: { flexDirection: 'row', marginStart: AXIS_WIDTH },
  bars: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  monthLabel: { paddingTop: spacing.xs, fontSize: 11 },
});
