import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { BaselineChoice } from '../../../components/BaselineChoice';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Swatch } from '../../../components/Swatch';
import { Typography } from '../../../components/Typography';
import {
  baselineNights,
  compare,
  COMPARE_MODES,
} from '../../../sleep/baselines';
import type { Measure } from '../../../sleep/measures';
import { type Night, SEGMENT_STAGES } from '../../../sleep/types';
import { useHistory, usePreferences } from '../../../stores';
import { SPACE, usePalette } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { COMPARE_MODE_NAMES, MEASURE_NAMES } from '../../../utils/words';
import { comparisonText, NOT_ENOUGH, valueText } from '../comparisonText';
import { footnotes } from '../footnotes';
import { MetricRow } from './MetricRow';

const ROWS: Measure[] = [
  ...SEGMENT_STAGES,
  'total',
  'wakeUps',
  'longest',
  'inBed',
];

export const Comparisons = observer(({ night }: { night: Night }) => {
  const colours: Partial<Record<Measure, string>> = usePalette().stage;
  const { nights, matching } = useHistory();
  const { values, shownStages, update } = usePreferences();
  const { baseline, compareMode } = values;
  const earlier = baselineNights(matching, night.day, baseline);
  const mode = COMPARE_MODE_NAMES[compareMode];
  const cycle = (): void => {
    const next =
      (COMPARE_MODES.indexOf(compareMode) + 1) % COMPARE_MODES.length;
    update({ compareMode: COMPARE_MODES[next] });
  };
  const notes = footnotes(night, values, {
    matching: earlier.length,
    all: baselineNights(nights, night.day, baseline).length,
  });

  return (
    <Section
      title="Against your average"
      aside={formatCount(earlier.length, 'night')}
    >
      <BaselineChoice />
      <Card style={styles.table}>
        <MetricRow
          name={null}
          value={<Typography variant="caption">This night</Typography>}
          comparison={
            <>
              <Icon name="cycle" size={14} />
              <Typography
                variant="label"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {mode}
              </Typography>
            </>
          }
          spokenComparison={`Comparison: ${mode}`}
          onCycle={cycle}
        />
        {ROWS.filter(
          (name) => name !== 'unspecified' || night.minutes[name] > 0,
        ).map((name) => {
          const result = compare(night, earlier, name, shownStages);
          const text = comparisonText(name, result, compareMode);
          const colour = colours[name];
          return (
            <MetricRow
              key={name}
              id={name}
              name={
                <>
                  {colour && <Swatch colour={colour} />}
                  <View style={styles.name}>
                    <Typography>{MEASURE_NAMES[name]}</Typography>
                    {result.count > 0 && result.count < earlier.length && (
                      <Typography variant="tick">
                        against {formatCount(result.count, 'night')}
                      </Typography>
                    )}
                  </View>
                </>
              }
              value={
                <Typography variant="strong">
                  {valueText(name, result.value)}
                </Typography>
              }
              comparison={
                <Typography
                  variant={text === NOT_ENOUGH ? 'caption' : 'body'}
                  style={styles.figure}
                >
                  {text}
                </Typography>
              }
              spokenComparison={`${MEASURE_NAMES[name]}, ${mode.toLowerCase()}: ${text}`}
              onCycle={cycle}
            />
          );
        })}
      </Card>
      {notes.map((note) => (
        <Typography key={note} variant="caption" style={styles.note}>
          {note}
        </Typography>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  name: { flexShrink: 1 },
  figure: { flexShrink: 1, textAlign: 'right' },
  note: { paddingHorizontal: SPACE.xs },
});
