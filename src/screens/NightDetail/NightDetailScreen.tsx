import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../../components/Deferred';
import { Message } from '../../components/Message';
import { NightStepper } from '../../components/NightStepper';
import { Page, PageScroll } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import type { Night } from '../../sleep/types';
import {
  useClock,
  useContents,
  useDevice,
  useHistory,
  useTimeline,
} from '../../stores';
import { SPACE, themed } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { firstIndex } from '../../utils/collections';
import { formatDay } from '../../utils/format';
import { Comparisons } from './components/Comparisons';
import { Overview } from './components/Overview';
import { SourceShares } from './components/SourceShares';
import { Swipeable } from './components/Swipeable';

export const NightDetailScreen = observer(
  ({ navigation, route }: ScreenProps<'NightDetail'>) => {
    const { day } = route.params;
    const styles = useStyles();
    const clock = useClock();
    const contents = useContents();
    const timeline = useTimeline();
    const { name } = useDevice().health;
    const { matching, nightOn } = useHistory();
    const marginBottom = useSafeAreaInsets().bottom;

    const night = nightOn(day);
    const newer: Night | undefined =
      matching[firstIndex(matching, (each) => each.day <= day) - 1];
    const older: Night | undefined =
      matching[firstIndex(matching, (each) => each.day < day)];
    const open = (other: number): void => {
      timeline.focusDay(other);
      navigation.setParams({ day: other });
    };

    useEffect(() => contents.want(() => [day]), [contents, day]);

    return (
      <Page>
        <TitleBar
          title={clock.nightTitle(day)}
          subtitle={`${formatDay(day - 1, 'ddd')} evening to ${formatDay(day, 'ddd')} morning`}
        />
        {night ? (
          <PageScroll contentContainerStyle={styles.body}>
            <Swipeable newer={newer?.day} older={older?.day} onSwipe={open}>
              <Overview night={night} />
              <Comparisons night={night} />
              <Deferred>
                <SourceShares day={day} />
              </Deferred>
            </Swipeable>
          </PageScroll>
        ) : (
          <Message
            title="This night was deleted"
            text={`Its sleep is no longer in ${name}.`}
          />
        )}
        <NightStepper
          newer={newer}
          older={older}
          onStep={(other) => open(other.day)}
          style={[styles.stepper, { marginBottom }]}
        />
      </Page>
    );
  },
);

const useStyles = themed((palette) =>
  StyleSheet.create({
    body: { paddingBottom: SPACE.lg },
    stepper: {
      paddingHorizontal: SPACE.md,
      borderTopWidth: 1,
      borderColor: palette.outline,
    },
  }),
);
