import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK_LAYERS, MARK_SIZE } from '../../assets/mark';

/** The Wayside logo. It is decorative, so screen readers skip it. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`} aria-hidden>
      {MARK_LAYERS.map(({ name, fill, pathData }) => (
        <Path key={name} d={pathData} fill={fill} />
      ))}
    </Svg>
  );
}
