import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { SourceInfo } from '../../../services/storage/history';
import { OUTLINE, SPACE, themed } from '../../../theme';
import { formatCount, formatDayRange } from '../../../utils/format';
import { REPORTS_NAMES } from '../../../utils/words';

interface Props {
  source: SourceInfo;
  canToggle: boolean;
  canMove(step: 1 | -1): boolean;
  onToggle(): void;
  onMove(step: 1 | -1): void;
}

export function SourceRow({
  source,
  canToggle,
  canMove,
  onToggle,
  onMove,
}: Props): ReactElement {
  const styles = useStyles();
  const { name, enabled } = source;
  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={enabled}
        disabled={!canToggle}
        onPress={onToggle}
      >
        <View style={[styles.track, enabled && styles.on]}>
          <View style={[styles.thumb, enabled && styles.thumbOn]} />
        </View>
      </Touchable>
      <View accessible style={styles.words}>
        <Typography variant="strong" quiet={!enabled} numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption">
          {REPORTS_NAMES[source.reports]} ·{' '}
          {formatCount(source.nights, 'night')}
        </Typography>
        <Typography variant="caption">
          {formatDayRange(source.firstDay, source.lastDay)}
        </Typography>
      </View>
      <IconButton
        icon="up"
        label={`Move ${name} up`}
        disabled={!canMove(-1)}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="down"
        label={`Move ${name} down`}
        disabled={!canMove(1)}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1, gap: 1, marginLeft: SPACE.md },
    track: {
      padding: 3,
      borderRadius: 14,
      borderWidth: OUTLINE,
      borderColor: palette.quietText,
    },
    on: {
      alignItems: 'flex-end',
      borderColor: palette.chosenOutline,
      backgroundColor: palette.chosenOutline,
    },
    thumb: {
      width: 18,
      height: 18,
      borderRadius: 9,
      backgroundColor: palette.quietText,
    },
    thumbOn: { backgroundColor: palette.card },
  }),
);
