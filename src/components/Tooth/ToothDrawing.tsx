import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { colors, fonts, tones, type Tone } from '../../styles';
import type { ToothDescription } from './teeth';
import { PALATAL_ROOT, TOOTH_HEIGHT, TOOTH_SHAPES } from './toothShapes';

const NUMBER_HEIGHT = 16;
const NUMBER_BASELINE = 12;

export const DRAWING_HEIGHT = TOOTH_HEIGHT + NUMBER_HEIGHT;

interface ToothDrawingProps extends Omit<ToothDescription, 'name'> {
  tone: Tone | undefined;
}

/** One tooth with its number at the root end. It fills its parent. */
export const ToothDrawing = memo(
  ({ tooth, quadrant, kind, tone }: ToothDrawingProps) => {
    const { width, root, crown, grooves } = TOOTH_SHAPES[kind];
    const { fill, edge, text } = tones[tone ?? 'neutral'];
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
        <G
          transform={transform}
          strokeWidth={0.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <G fill={fill} stroke={edge}>
            {isUpper && kind === 'molar' && <Path d={PALATAL_ROOT} />}
            <Path d={root} />
          </G>
          <G stroke={colors[text]}>
            <Path
              d={crown}
              fill={tone ? edge : colors.surface}
              strokeOpacity={0.8}
            />
            <Path d={grooves} fill="none" strokeOpacity={0.35} />
          </G>
        </G>
        <Text
          x={width / 2}
          y={(isUpper ? 0 : TOOTH_HEIGHT) + NUMBER_BASELINE}
          textAnchor="middle"
          fontFamily={tone ? fonts.bold : fonts.semiBold}
          fontSize={11}
          fill={colors[text]}
        >
          {tooth}
        </Text>
      </Svg>
    );
  },
);
