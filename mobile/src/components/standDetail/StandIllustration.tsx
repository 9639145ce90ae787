import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/themedStyles';

const SCENERY_COLORS = {
  light: { sky: '#CDEEF0', sun: '#FFF3C4', farHill: '#C2E0BB', nearHill: '#A8D3A0' },
  dark: { sky: '#162D2D', sun: '#DCE8E4', farHill: '#22413A', nearHill: '#2F5440' },
};
const STAND_COLORS = { post: '#8A5A3B', counter: '#B98A5E' };
const AWNING_COLORS = ['#007E7E', '#FFFFFF', '#007E7E', '#FFFFFF', '#007E7E'];
const PRODUCE_COLORS = [
  '#E2553F',
  '#E2553F',
  '#E2553F',
  '#F0B849',
  '#F0B849',
  '#5BA35B',
  '#5BA35B',
];

/** Stands in for the photos of a stand that has none. It fills its parent and is decorative. */
export function StandIllustration(): ReactNode {
  const scenery = SCENERY_COLORS[useTheme().colorScheme];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 280"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
      testID="stand-illustration"
    >
      <Rect width={390} height={280} fill={scenery.sky} />
      <Circle cx={318} cy={166} r={18} fill={scenery.sun} />
      <Path d="M0 232Q120 250 230 216T390 204V280H0Z" fill={scenery.farHill} />
      <Path d="M0 220Q80 184 190 220T390 236V280H0Z" fill={scenery.nearHill} />
      <Path d="M130 146h6V264h-6ZM254 146h6V264h-6Z" fill={STAND_COLORS.post} />
      {AWNING_COLORS.map((color, index) => (
        <Path key={index} d={`M${120 + index * 30} 128h30v24a15 15 0 0 1-30 0Z`} fill={color} />
      ))}
      {PRODUCE_COLORS.map((color, index) => (
        <Circle key={index} cx={150 + index * 15} cy={219} r={9} fill={color} />
      ))}
      <Rect x={124} y={220} width={142} height={34} rx={4} fill={STAND_COLORS.counter} />
    </Svg>
  );
}
