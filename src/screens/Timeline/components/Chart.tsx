import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { useSize } from '../../../hooks/useSize';
import type { Night } from '../../../sleep/types';
import { useClock, usePreferences } from '../../../stores';
import { timelineActions } from '../actions';
import { plotFor } from '../geometry';
import { describeView } from '../labels';
import type { TimelineModel } from '../TimelineModel';
import { GestureHint } from './GestureHint';
import { SegmentCard } from './SegmentCard';
import { Surface } from './Surface';

interface Props {
  model: TimelineModel;
  focused: Night;
}

export const Chart = observer(({ model, focused }: Props) => {
  const rows = usePreferences().values.timelineLayout === 'rows';
  const { uses24Hours } = useClock();
  const [size, onLayout] = useSize();
  const plot = useMemo(
    () => size && plotFor(size, rows, uses24Hours),
    [size, rows, uses24Hours],
  );
  const actions = timelineActions(model);
  const { selected } = model;
  return (
    <Card style={styles.card}>
      <View
        testID="timeline"
        accessible
        role="img"
        aria-label={describeView(focused, model.view, uses24Hours)}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {plot && <Surface model={model} plot={plot} />}
      </View>
      {size && plot && selected && (
        <SegmentCard
          model={model}
          selected={selected}
          plot={plot}
          height={size.height}
        />
      )}
      <GestureHint model={model} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
