import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Filters } from '../../components/Filters';
import { IconButton } from '../../components/IconButton';
import { NoNights } from '../../components/NoNights';
import { Page } from '../../components/Page';
import { SyncFooter } from '../../components/SyncFooter';
import { Typography } from '../../components/Typography';
import { useHistory, usePreferences } from '../../stores';
import { SPACE } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { NightRows } from './components/NightRows';

export const NightsListScreen = observer(
  ({ navigation }: ScreenProps<'NightsList'>) => {
    const { matching } = useHistory();
    const { sortBy } = usePreferences().values;
    return (
      <Page>
        <View style={styles.header}>
          <Typography
            variant="display"
            role="heading"
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            Nightlanes
          </Typography>
          <IconButton
            icon="patterns"
            label="Patterns"
            onPress={() => navigation.navigate('Patterns')}
          />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <Filters />
        {/* A new `sortBy` resets the scroll offset and the paging. */}
        {matching.length > 0 ? <NightRows key={sortBy} /> : <NoNights />}
        <SyncFooter />
      </Page>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
  },
  name: { flex: 1 },
});
