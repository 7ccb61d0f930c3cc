import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AxisLabels } from '../../../components/AxisLabels';
import { Touchable } from '../../../components/Touchable';
import type { DayRange } from '../../../stores/PatternsStore';
import { TOUCH_TARGET, usePalette } from '../../../theme';
import { formatDayRange } from '../../../utils/format';
import { partsOf, type Strip, stripLabels } from '../calendar';
import type { Heat } from '../useHeat';

/** In the drawing's own units, a day's cell and the square inside it. */
const CELL = 10;
const SQUARE = 'h8.5v8.5h-8.5z';
const DOT = 'm3.25 3.25h2v2h-2z';
const DASH = 'm1 3.25h6.5v2h-6.5z';

interface FrameProps {
  strip: Strip;
  onOpen(days: DayRange): void;
}

const Months = memo(({ strip }: { strip: Strip }): ReactElement => (
  <AxisLabels leading labels={stripLabels(strip)} />
));

const Parts = memo(({ strip, onOpen }: FrameProps): ReactElement[] =>
  partsOf(strip).map(({ first, last, weeks }, index) =>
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
  ),
);

/** Many weeks at a glance. A tap opens a part of them at finger size. */
export function HeatStrip({
  strip,
  heat,
  onOpen,
}: FrameProps & { heat: ReadonlyMap<number, Heat> }): ReactElement {
  const palette = usePalette();
  const levels = palette.heat.map(() => '');
  let marks = '';
  for (let day = strip.first; day <= strip.last; day++) {
    const place = day - strip.firstMonday;
    const corner = `M${Math.floor(place / 7) * CELL} ${(place % 7) * CELL}`;
    const level = heat.get(day)?.level;
    if (typeof level === 'number') {
      levels[level] += corner + SQUARE;
    } else {
      marks += corner + (level === null ? DASH : DOT);
    }
  }
  return (
    <View>
      <Months strip={strip} />
      <View style={[styles.weeks, { aspectRatio: strip.weeks / 7 }]}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${strip.weeks * CELL} ${7 * CELL}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {levels.map((d, level) => (
            <Path key={level} d={d} fill={palette.heat[level]} />
          ))}
          <Path d={marks} fill={palette.stage.unspecified} />
        </Svg>
        <Parts strip={strip} onOpen={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', width: '100%', minHeight: TOUCH_TARGET },
});
