import { reaction } from 'mobx';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { usePreferences } from '../../../stores';
import { CHART_TEXT_SCALE, SPACE, themed } from '../../../theme';
import type { TimelineModel } from '../TimelineModel';

/** Explains the gestures on a first visit. Touches pass through it, and end it. */
export function GestureHint({
  model,
}: {
  model: TimelineModel;
}): ReactElement | null {
  const styles = useStyles();
  const { values, update } = usePreferences();
  const [isShown, setShown] = useState(!values.gesturesExplained);

  useEffect(() => {
    update({ gesturesExplained: true });
    return reaction(
      () => ({
        view: model.view,
        selected: model.selected,
        layout: values.timelineLayout,
        wasAutoFitted: model.wasAutoFitted,
      }),
      (current, previous) => {
        const isAutoFit = current.wasAutoFitted && !previous.wasAutoFitted;
        if (!isAutoFit) {
          setShown(false);
        }
      },
    );
  }, [model, update, values]);

  return isShown ? (
    <Card style={styles.hint}>
      <View style={styles.words}>
        <Typography
          variant="caption"
          quiet={false}
          maxFontSizeMultiplier={CHART_TEXT_SCALE}
        >
          Pinch up and down to zoom, or sideways to widen the nights. Swipe to
          change night. Tap a segment for its times.
        </Typography>
      </View>
      <ActionButton label="Got it" onPress={() => setShown(false)} />
    </Card>
  ) : null;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    hint: {
      position: 'absolute',
      left: SPACE.sm,
      right: SPACE.sm,
      bottom: SPACE.sm,
      flexDirection: 'row',
      alignItems: 'center',
      borderColor: palette.highlight,
      pointerEvents: 'box-none',
    },
    words: { flex: 1, pointerEvents: 'none' },
  }),
);
