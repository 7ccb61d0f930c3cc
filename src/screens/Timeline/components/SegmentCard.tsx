import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useClock, useHistory } from '../../../stores';
import { SPACE, usePalette } from '../../../theme';
import { formatExactDuration } from '../../../utils/format';
import { MEASURE_NAMES } from '../../../utils/words';
import {
  laneEdge,
  layOutLanes,
  type Plot,
  timePosition,
  turned,
} from '../geometry';
import { segmentTimes } from '../labels';
import type { TimelineModel } from '../TimelineModel';

/** The card stands at the foot, unless it would cover its own segment there. */
const FOOT_ROOM = 110;

interface Props {
  model: TimelineModel;
  selected: NonNullable<TimelineModel['selected']>;
  plot: Plot;
  height: number;
}

export const SegmentCard = observer(
  ({ model, selected, plot, height }: Props) => {
    const { night, segment } = selected;
    const borderColor = usePalette().stage[segment.stage];
    const title = `${MEASURE_NAMES[segment.stage]} · ${formatExactDuration(segment.end - segment.start)}`;
    const times = segmentTimes(useClock(), night, segment);
    const source = useHistory().sourceName(segment.sourceId);

    useEffect(() => {
      AccessibilityInfo.announceForAccessibility(
        `${title}, ${times}, ${source}`,
      );
    }, [title, times, source]);

    const { view, slots, scene } = model;
    const [, y] = turned(
      plot,
      timePosition(plot, view, scene.selected?.runs[0] ?? 0),
      laneEdge(layOutLanes(plot, view, slots), scene.selected?.slot ?? 0),
    );
    return (
      <Card
        testID="segment"
        style={[
          styles.card,
          y > height - FOOT_ROOM ? styles.head : styles.foot,
          { borderColor },
        ]}
      >
        <View style={styles.words}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="caption" quiet={false}>
            {times}
          </Typography>
          <Typography variant="caption" numberOfLines={1}>
            {source}
          </Typography>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={plot.rows ? 'left' : 'up'}
            label="Earlier segment"
            disabled={!model.segmentBeside(-1)}
            onPress={() => model.stepSegment(-1)}
          />
          <IconButton
            icon={plot.rows ? 'right' : 'down'}
            label="Later segment"
            disabled={!model.segmentBeside(1)}
            onPress={() => model.stepSegment(1)}
          />
          <IconButton
            icon="close"
            label="Close"
            onPress={model.dropSelection}
          />
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    maxWidth: 420,
    paddingVertical: SPACE.sm,
    paddingRight: 0,
  },
  head: { top: 52 },
  foot: { bottom: SPACE.sm },
  words: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row' },
});
