import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../../assets/mark.json';

/** The Nightlanes mark: three nights' lanes under a moon. */
export function Mark(): ReactElement {
  const { size, ground, shapes } = mark;
  return (
    <Svg width={size} height={size} aria-hidden>
      <Rect width={size} height={size} rx={size * 0.225} fill={ground} />
      {shapes.map((shape) => (
        <Path key={shape.fill} {...shape} />
      ))}
    </Svg>
  );
}
