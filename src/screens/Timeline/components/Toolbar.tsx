import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { NightStepper } from '../../../components/NightStepper';
import { usePreferences, useTimeline } from '../../../stores';
import { SPACE } from '../../../theme';
import { timelineActions } from '../actions';
import type { TimelineModel } from '../TimelineModel';

interface Props {
  model: TimelineModel;
  /** Stands beside the chart, on a screen too low to have it underneath. */
  beside: boolean;
  onDetail(): void;
}

export const Toolbar = observer(({ model, beside, onDetail }: Props) => {
  const { focusedSlot, nightIn, focusDay } = useTimeline();
  const rows = usePreferences().values.timelineLayout === 'rows';
  const detail = (
    <ActionButton
      primary
      label="Night detail"
      onPress={onDetail}
      style={!beside && styles.detail}
    />
  );
  return (
    <View style={beside ? styles.beside : styles.under}>
      <View style={[styles.tools, !beside && styles.half]}>
        {timelineActions(model).map(
          ({ icon, label, run }) =>
            icon && (
              <IconButton key={label} icon={icon} label={label} onPress={run} />
            ),
        )}
      </View>
      <NightStepper
        newer={nightIn(focusedSlot - 1)}
        older={nightIn(focusedSlot + 1)}
        vertical={rows}
        onStep={(night) => {
          model.dropSelection();
          focusDay(night.day);
        }}
        style={!beside && styles.half}
      >
        {!beside && detail}
      </NightStepper>
      {beside && detail}
    </View>
  );
});

const styles = StyleSheet.create({
  under: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl },
  beside: {
    width: 168,
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    marginLeft: SPACE.sm,
  },
  half: { flexGrow: 1, flexBasis: 280 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  detail: { flex: 1 },
});
