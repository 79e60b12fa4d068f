import { Circle, StyleSheet, Svg, View } from '@react-pdf/renderer';
import type { PdfToothChartSection, PdfToothMark } from '../pdfContent.js';
import { PdfRow, PdfText } from '../PdfText.js';
import { colors } from '../pdfTheme.js';
import { DoneTick, isPrimaryTooth, MARK_STYLES, PdfTooth } from './PdfTooth.js';

/** From top to bottom, with the FDI digits of the quadrants on the patient's right and left. */
const ARCHES = [
  { right: 1, left: 2, isPrimary: false },
  { right: 5, left: 6, isPrimary: true },
  { right: 8, left: 7, isPrimary: true },
  { right: 4, left: 3, isPrimary: false },
];

const STATES = ['existing', 'planned', 'done'] as const;

type Arch = (typeof ARCHES)[number];

function listArches(marks: PdfToothMark[]): Arch[] {
  return ARCHES.filter(({ isPrimary }) =>
    marks.length === 0
      ? !isPrimary
      : marks.some(({ tooth }) => isPrimaryTooth(tooth) === isPrimary),
  );
}

function listArchTeeth({ right, left, isPrimary }: Arch): number[] {
  const listQuadrant = (quadrant: number) =>
    Array.from(
      { length: isPrimary ? 5 : 8 },
      (_, index) => quadrant * 10 + index + 1,
    );
  return [...listQuadrant(right).reverse(), ...listQuadrant(left)];
}

/** The arches as the dentist faces them: the patient's right is on the left in every language. */
export function PdfToothChart({ marks, labels }: PdfToothChartSection) {
  return (
    <View wrap={false} style={styles.chart}>
      {listArches(marks).map(arch => (
        <View key={arch.right} style={styles.arch}>
          {listArchTeeth(arch).map(tooth => (
            <PdfTooth
              key={tooth}
              tooth={tooth}
              marks={marks.filter(mark => mark.tooth === tooth)}
            />
          ))}
        </View>
      ))}
      <View style={styles.captions}>
        <PdfText>{labels.right}</PdfText>
        <PdfRow style={styles.legend}>
          {STATES.map(state => (
            <PdfRow key={state} style={styles.legendEntry}>
              <Svg width={10} height={10} viewBox="0 0 12 12">
                {state === 'done' ? (
                  <DoneTick x={6} y={6} />
                ) : (
                  <Circle {...MARK_STYLES[state]} cx={6} cy={6} r={4.5} />
                )}
              </Svg>
              <PdfText>{labels[state]}</PdfText>
            </PdfRow>
          ))}
        </PdfRow>
        <PdfText>{labels.left}</PdfText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    marginBottom: 8,
    paddingVertical: 4,
    paddingHorizontal: 12,
    borderWidth: 0.5,
    borderColor: colors.border,
    borderRadius: 6,
  },
  arch: { flexDirection: 'row', justifyContent: 'center' },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    color: colors.textSecondary,
    fontSize: 9,
  },
  legend: { gap: 16 },
  legendEntry: { alignItems: 'center', gap: 4 },
});
