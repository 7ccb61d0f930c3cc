import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../theme';

const LENS = 'M4 11a7 7 0 1 0 14 0a7 7 0 1 0-14 0M16 16l5 5';

const OUTLINES = {
  left: 'M15 5l-7 7l7 7',
  right: 'M9 5l7 7l-7 7',
  up: 'M5 15l7-7l7 7',
  down: 'M5 9l7 7l7-7',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 13l4 4L19 7',
  cycle: 'M4 9h15l-4-4M20 15H5l4 4',
  zoomIn: `${LENS}M8 11h6M11 8v6`,
  zoomOut: `${LENS}M8 11h6`,
  fit: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  widen: 'M9 5h6v14H9zM5 9l-3 3l3 3M19 9l3 3l-3 3',
  narrow: 'M10 5v14M14 5v14M3 9l3 3l-3 3M21 9l-3 3l3 3',
  steps: 'M3 7h5v10h5v-6h4V7h4',
  columns: 'M6 4v13M12 7v13M18 5v11',
  rows: 'M4 6h13M7 12h13M5 18h11',
  patterns: 'M4 20h16M7 16v-5M12 16V4M17 16V8',
  settings: 'M4 8h16M4 16h16M15 5v6M9 13v6',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4a7 7 0 0 0 10.5 10.5z',
  lock: 'M5 11h14v9H5zM8 11V8a4 4 0 0 1 8 0v3',
  watch: 'M7 7h10v10H7zM9 7l1-4h4l1 4M9 17l1 4h4l1-4',
  star: 'M12 3l2.7 5.9l6.3.7l-4.7 4.3l1.3 6.3l-5.6-3.2l-5.6 3.2l1.3-6.3L3 9.6l6.3-.7z',
};

export type IconName = keyof typeof OUTLINES;

interface Props {
  name: IconName;
  size?: number;
}

export const Icon = memo(({ name, size = 24 }: Props): ReactElement => {
  const { text, highlight } = usePalette();
  const isStar = name === 'star';
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={OUTLINES[name]}
        fill={isStar ? highlight : 'none'}
        stroke={isStar ? highlight : text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
