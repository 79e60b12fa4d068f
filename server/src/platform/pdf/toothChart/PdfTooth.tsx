import {
  Circle,
  G,
  Path,
  StyleSheet,
  Svg,
  Text,
  View,
} from '@react-pdf/renderer';
import type { PdfToothMark } from '../pdfContent.js';
import { colors } from '../pdfTheme.js';
import { getMarkShape, isToothAbsent } from './markShapes.js';
import {
  PALATAL_ROOT,
  TOOTH_HEIGHT,
  TOOTH_SHAPES,
  type ToothKind,
} from './toothShapes.js';

/** Planned work is dashed and done work has a tick, so that the states differ on a monochrome print. */
export const MARK_STYLES = {
  existing: { fill: colors.finding, stroke: colors.finding },
  planned: {
    fill: colors.warningFill,
    stroke: colors.warning,
    strokeDasharray: '2.4,1.4',
  },
  done: { fill: colors.successFill, stroke: colors.success },
};

export function isPrimaryTooth(tooth: number): boolean {
  return tooth > 50;
}

function getToothKind(tooth: number): ToothKind {
  const position = tooth % 10;
  if (position <= 3) {
    return position === 3 ? 'canine' : 'incisor';
  }
  return position <= 5 && !isPrimaryTooth(tooth) ? 'premolar' : 'molar';
}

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

function Mark({ kind, mark }: { kind: ToothKind; mark: PdfToothMark }) {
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

/** One tooth with its number at the root end. */
export function PdfTooth({
  tooth,
  marks,
}: {
  tooth: number;
  marks: PdfToothMark[];
}) {
  const kind = getToothKind(tooth);
  const { width, root, crown } = TOOTH_SHAPES[kind];
  const quadrant = Math.floor(tooth / 10);
  const isUpper = [1, 2, 5, 6].includes(quadrant);
  const isRight = [1, 4, 5, 8].includes(quadrant);
  const transform = [
    `translate(${isRight ? 0 : width}, ${isUpper ? 0 : TOOTH_HEIGHT})`,
    `scale(${isRight ? 1 : -1}, ${isUpper ? 1 : -1})`,
  ].join(' ');
  const outline = isToothAbsent(marks)
    ? {
        fill: colors.surface,
        stroke: colors.outline,
        strokeWidth: 0.5,
        strokeDasharray: '1,2',
      }
    : { fill: colors.surface, stroke: colors.textSecondary, strokeWidth: 0.6 };

  return (
    <View style={isUpper ? styles.upperTooth : styles.lowerTooth}>
      <Text style={styles.number}>{tooth}</Text>
      <Svg
        width={width}
        height={TOOTH_HEIGHT}
        viewBox={`0 0 ${width} ${TOOTH_HEIGHT}`}
      >
        <G transform={transform}>
          {isUpper && kind === 'molar' && (
            <Path {...outline} d={PALATAL_ROOT} />
          )}
          <Path {...outline} d={root} />
          <Path {...outline} d={crown} />
          {marks.map((mark, index) => (
            <Mark key={index} kind={kind} mark={mark} />
          ))}
        </G>
        {marks.some(mark => mark.state === 'done') && (
          <DoneTick x={width / 2} y={isUpper ? 5 : TOOTH_HEIGHT - 5} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  upperTooth: { flexDirection: 'column', alignItems: 'center' },
  lowerTooth: { flexDirection: 'column-reverse', alignItems: 'center' },
  number: { color: colors.textSecondary, fontSize: 8 },
});
