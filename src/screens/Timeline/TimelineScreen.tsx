import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Filters } from '../../components/Filters';
import { NoNights } from '../../components/NoNights';
import { Page } from '../../components/Page';
import { useContents, usePreferences, useTimeline } from '../../stores';
import { SPACE } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { Chart } from './components/Chart';
import { NightTitle } from './components/NightTitle';
import { Toolbar } from './components/Toolbar';
import { TimelineModel } from './TimelineModel';

const LOW_SCREEN = 480;

export const TimelineScreen = observer(
  ({ navigation }: ScreenProps<'Timeline'>) => {
    const timeline = useTimeline();
    const preferences = usePreferences();
    const contents = useContents();
    const [model] = useState(
      () => new TimelineModel({ timeline, preferences, contents }),
    );
    const isLow = useSafeAreaFrame().height < LOW_SCREEN;
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);
    const { focused } = model;

    useEffect(() => contents.want(() => model.daysToLoad), [contents, model]);
    useEffect(() => model.start(), [model]);

    return (
      <Page wide>
        <NightTitle model={model} />
        <Filters />
        {focused ? (
          <View style={[styles.body, isLow && styles.low, { paddingBottom }]}>
            <Chart model={model} focused={focused} />
            <Toolbar
              model={model}
              beside={isLow}
              onDetail={() =>
                navigation.navigate('NightDetail', { day: focused.day })
              }
            />
          </View>
        ) : (
          <NoNights />
        )}
      </Page>
    );
  },
);

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: 2,
    paddingTop: 6,
    paddingHorizontal: SPACE.md,
  },
  low: { flexDirection: 'row' },
});
