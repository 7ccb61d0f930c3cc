import { observer } from 'mobx-react-lite';
import Svg, { Path } from 'react-native-svg';
import { weekdayOf } from '../../../sleep/time';
import type { PatternStatistics } from '../../../stores/PatternStatistics';
import { usePalette } from '../../../theme';
import { trendPaths, type TrendScale } from '../trendShape';

const CROWDED = 400;

interface Props {
  statistics: PatternStatistics;
  scale: TrendScale;
  width: number;
  height: number;
}

export const TrendChart = observer(
  ({ statistics, scale, width, height }: Props) => {
    const palette = usePalette();
    const { points, usualRange } = statistics;
    const { trackerChanges, weekdays } = statistics.range;
    const { x, y, ticks } = scale;
    // A day that the filter hides is no gap.
    const nextDay = (day: number): number =>
      weekdays.includes(weekdayOf(day + 1)) ? day + 1 : nextDay(day + 1);
    const { dots, line } = trendPaths(points, scale, nextDay);
    const crowded = points.length > CROWDED;
    return (
      <Svg width={width} height={height} aria-hidden>
        <Path
          d={`M0 ${y(usualRange[0])}h${width}V${y(usualRange[1])}H0z`}
          fill={palette.heat[0]}
          fillOpacity={0.5}
        />
        <Path
          d={ticks.map((tick) => `M0 ${y(tick)}h${width}`).join('')}
          stroke={palette.outline}
        />
        <Path
          d={dots}
          stroke={palette.stage.unspecified}
          strokeOpacity={crowded ? 0.45 : 0.8}
          strokeWidth={crowded ? 1.6 : 3}
          strokeLinecap="round"
        />
        <Path
          testID="rolling-mean"
          d={line}
          fill="none"
          stroke={palette.stage.core}
          strokeWidth={crowded ? 1.6 : 2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d={trackerChanges.map(({ day }) => `M${x(day)} 0v${height}`).join('')}
          stroke={palette.highlight}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      </Svg>
    );
  },
);
