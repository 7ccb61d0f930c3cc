import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AxisLabels } from '../../../components/AxisLabels';
import { Deferred } from '../../../components/Deferred';
import { Touchable } from '../../../components/Touchable';
import type { DayRange } from '../../../stores/RangeStatistics';
import { TOUCH_TARGET, usePalette } from '../../../theme';
import { formatDayRange } from '../../../utils/format';
import { HALF_YEAR_WEEKS, partsOf, type Strip, stripLabels } from '../calendar';
import type { Heat } from '../useHeat';
import { WEEKDAY_LABEL_WIDTH, WeekdayLabels } from './WeekdayLabels';

// Sizes are in viewBox units. Each day is one horizontal stroke, whose path data
// is half as long as a filled rectangle's.
const CELL_SIZE = 20;
const SQUARE_SIZE = 17;
const MARKER_THICKNESS = 4;
const SQUARE_PATH = `h${SQUARE_SIZE}`;
const DOT_PATH = 'm6.5 0h4';
const DASH_PATH = 'm2 0h13';

interface FrameProps {
  strip: Strip;
  onOpen(days: DayRange): void;
}

const Months = memo(({ strip }: { strip: Strip }): ReactElement => (
  <AxisLabels leading labels={stripLabels(strip)} />
));

function TapTargets({ strip, onOpen }: FrameProps): ReactElement[] {
  return partsOf(strip).map(({ first, last, weeks }, index) =>
    first > last ? (
      <View key={index} style={{ flex: weeks }} />
    ) : (
      <Touchable
        key={index}
        aria-label={`Nights of ${formatDayRange(first, last)}`}
        onPress={() => onOpen({ first, last })}
        style={{ flex: weeks }}
      />
    ),
  );
}

/** Memoised outside `Deferred`, so that a new `heat` starts no deferred render. */
const DeferredTapTargets = memo((props: FrameProps): ReactElement => (
  <Deferred>
    <TapTargets {...props} />
  </Deferred>
));

/** Many weeks at a glance. A tap opens a part of them at finger size. */
export function HeatStrip({
  strip,
  heat,
  onOpen,
}: FrameProps & { heat: ReadonlyMap<number, Heat> }): ReactElement {
  const palette = usePalette();
  const levelPaths = palette.heat.map(() => '');
  let markerPath = '';
  for (let day = strip.first; day <= strip.last; day++) {
    const index = day - strip.firstMonday;
    const x = Math.floor(index / 7) * CELL_SIZE;
    const y = (index % 7) * CELL_SIZE + CELL_SIZE / 2;
    const level = heat.get(day)?.level;
    if (typeof level === 'number') {
      levelPaths[level] += `M${x} ${y}${SQUARE_PATH}`;
    } else {
      markerPath += `M${x} ${y}${level === null ? DASH_PATH : DOT_PATH}`;
    }
  }
  const hasWeekdayLabels = strip.weeks <= HALF_YEAR_WEEKS;
  return (
    <View testID="heat-strip" style={hasWeekdayLabels && styles.indented}>
      <Months strip={strip} />
      <View style={[styles.weeks, { aspectRatio: strip.weeks / 7 }]}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${strip.weeks * CELL_SIZE} ${7 * CELL_SIZE}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {levelPaths.map((d, level) => (
            <Path
              key={level}
              d={d}
              fill="none"
              stroke={palette.heat[level]}
              strokeWidth={SQUARE_SIZE}
            />
          ))}
          <Path
            d={markerPath}
            fill="none"
            stroke={palette.stage.unspecified}
            strokeWidth={MARKER_THICKNESS}
          />
        </Svg>
        {hasWeekdayLabels && <WeekdayLabels />}
        <DeferredTapTargets strip={strip} onOpen={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { marginLeft: WEEKDAY_LABEL_WIDTH },
  weeks: { flexDirection: 'row', width: '100%', minHeight: TOUCH_TARGET },
});
