import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import type { ToothMark } from '../../services/api/generated';
import { colors, fonts, tones } from '../../styles';
import { isToothAbsent } from './markShapes';
import type { ToothDescription, ToothKind } from './teeth';
import { DoneTick, MarkPath } from './ToothMarks';
import { PALATAL_ROOT, TOOTH_HEIGHT, TOOTH_SHAPES } from './toothShapes';

const NUMBER_HEIGHT = 16;
const NUMBER_BASELINE = 12;

export const DRAWING_HEIGHT = TOOTH_HEIGHT + NUMBER_HEIGHT;

interface ToothDrawingProps extends Omit<ToothDescription, 'name'> {
  marks: ToothMark[];
  isSelected: boolean;
}

interface ToothOutlineProps {
  kind: ToothKind;
  isUpper: boolean;
  isAbsent: boolean;
}

function ToothOutline({ kind, isUpper, isAbsent }: ToothOutlineProps) {
  const { root, crown, grooves } = TOOTH_SHAPES[kind];
  const { fill, edge } = tones.neutral;
  if (isAbsent) {
    return (
      <Path
        d={root + crown}
        fill="none"
        stroke={edge}
        strokeWidth={0.7}
        strokeDasharray="1,2"
      />
    );
  }
  return (
    <G strokeWidth={0.9} strokeLinecap="round" strokeLinejoin="round">
      <G fill={fill} stroke={edge}>
        {isUpper && kind === 'molar' && <Path d={PALATAL_ROOT} />}
        <Path d={root} />
      </G>
      <G stroke={colors.textSecondary}>
        <Path d={crown} fill={colors.surface} strokeOpacity={0.8} />
        <Path d={grooves} fill="none" strokeOpacity={0.35} />
      </G>
    </G>
  );
}

/** One tooth with its number at the root end. It fills its parent. */
export const ToothDrawing = memo(
  ({ tooth, quadrant, kind, marks, isSelected }: ToothDrawingProps) => {
    const { width } = TOOTH_SHAPES[kind];
    const isUpper = quadrant === 'upperRight' || quadrant === 'upperLeft';
    const isRight = quadrant === 'upperRight' || quadrant === 'lowerRight';
    const transform = [
      `translate(${isRight ? 0 : width} ${isUpper ? NUMBER_HEIGHT : TOOTH_HEIGHT})`,
      `scale(${isRight ? 1 : -1} ${isUpper ? 1 : -1})`,
    ].join(' ');

    return (
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${DRAWING_HEIGHT}`}
      >
        {isSelected && (
          <Rect
            x={0.5}
            y={0.5}
            width={width - 1}
            height={DRAWING_HEIGHT - 1}
            rx={4}
            fill={colors.accent}
            fillOpacity={0.25}
            stroke={colors.primary}
          />
        )}
        <G transform={transform}>
          <ToothOutline
            kind={kind}
            isUpper={isUpper}
            isAbsent={isToothAbsent(marks)}
          />
          {marks.map((mark, index) => (
            <MarkPath key={index} kind={kind} mark={mark} />
          ))}
        </G>
        {marks.some(mark => mark.state === 'done') && (
          <DoneTick
            x={width / 2}
            y={isUpper ? NUMBER_HEIGHT + 5 : TOOTH_HEIGHT - 5}
          />
        )}
        <Text
          x={width / 2}
          y={(isUpper ? 0 : TOOTH_HEIGHT) + NUMBER_BASELINE}
          textAnchor="middle"
          fontFamily={isSelected ? fonts.bold : fonts.semiBold}
          fontSize={11}
          fill={isSelected ? colors.text : colors.textSecondary}
        >
          {tooth}
        </Text>
      </Svg>
    );
  },
  isEqual,
);
