import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Filters } from '../../components/Filters';
import { NoNights } from '../../components/NoNights';
import { Page, PageScroll } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useHistory } from '../../stores';
import { SPACE } from '../../theme';
import { FigureList } from './components/FigureList';
import { Selectors } from './components/Selectors';

export const PatternsScreen = observer(() => {
  const { matching } = useHistory();
  return (
    <Page>
      <TitleBar title="Patterns" />
      <Filters />
      {matching.length > 0 ? (
        <PageScroll contentContainerStyle={styles.body}>
          <Selectors />
          <FigureList />
        </PageScroll>
      ) : (
        <NoNights />
      )}
    </Page>
  );
});

const styles = StyleSheet.create({ body: { gap: SPACE.md } });
