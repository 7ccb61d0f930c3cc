import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { Page, PageScroll } from '../../components/Page';
import { SyncProgress } from '../../components/SyncProgress';
import { Typography } from '../../components/Typography';
import { useSync } from '../../stores';
import { SPACE } from '../../theme';
import { Mark } from './components/Mark';
import { NothingFound } from './components/NothingFound';
import { Promises } from './components/Promises';

/** Shown for as long as there is no sleep to explore. */
export const OnboardingScreen = observer(() => {
  const { status, accessRequested, errorMessage, requestAccess } = useSync();
  const marginBottom = useSafeAreaInsets().bottom;
  const importing = status === 'importing';
  const hasTried = accessRequested || errorMessage !== null;
  return (
    <Page>
      <PageScroll
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.body]}
      >
        <View style={styles.hero}>
          <Mark />
          <Typography variant="display" role="heading">
            Nightlanes
          </Typography>
          <Typography quiet centred>
            Every night you have tracked, side by side and down to the minute.
          </Typography>
        </View>
        {hasTried && !importing ? <NothingFound /> : <Promises />}
      </PageScroll>
      <View style={[styles.column, styles.footer, { marginBottom }]}>
        {importing ? (
          <SyncProgress />
        ) : (
          <ActionButton
            primary
            label={hasTried ? 'Retry' : 'Allow access'}
            onPress={requestAccess}
            style={styles.button}
          />
        )}
      </View>
    </Page>
  );
});

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: SPACE.lg,
  },
  body: { gap: SPACE.xl, paddingTop: SPACE.lg, paddingBottom: 0 },
  hero: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  footer: { minHeight: 84, paddingVertical: SPACE.lg },
  button: { minHeight: 52 },
});
