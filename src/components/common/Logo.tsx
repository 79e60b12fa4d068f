import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { colors, tones } from '../../styles';

const TOOTH_PATH =
  'M0 -17C-5 -17 -8 -22 -15 -22C-22 -22 -25 -16 -25 -9C-25 -1 -21 3 -19 11C-18 18 -16 25 -12 25C-6 25 -8 8 0 8' +
  'C8 8 6 25 12 25C16 25 18 18 19 11C21 3 25 -1 25 -9C25 -16 22 -22 15 -22C8 -22 5 -17 0 -17Z';

const NODES = [
  { x: -80, y: -35 },
  { x: 80, y: -39 },
  { x: -72, y: 46 },
  { x: 76, y: 43 },
];

/** A tooth linked to four partners. */
export function Logo() {
  return (
    <Svg viewBox="-95 -62 190 124" width={190} height={124}>
      {NODES.map(({ x, y }) => (
        <G key={x} stroke={tones.info.edge} strokeWidth={2}>
          <Line x1={0} y1={0} x2={x} y2={y} />
          <Circle cx={x} cy={y} r={11} fill={colors.surface} />
        </G>
      ))}
      <Circle r={52} fill={colors.accent} />
      <Path d={TOOTH_PATH} fill={colors.surface} />
    </Svg>
  );
}
