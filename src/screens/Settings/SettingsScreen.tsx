import { observer } from 'mobx-react-lite';
import app from '../../../app.json';
import privacy from '../../assets/privacy.json';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { Deferred } from '../../components/Deferred';
import { Page, PageScroll } from '../../components/Page';
import { Section } from '../../components/Section';
import { SyncFooter } from '../../components/SyncFooter';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { THEME_CHOICES } from '../../services/storage/settingsFormat';
import { usePreferences } from '../../stores';
import { HistoryStatus } from './components/HistoryStatus';
import { Sources } from './components/Sources';
import { ViewDefaults } from './components/ViewDefaults';

const THEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export const SettingsScreen = observer(() => {
  const { values, update } = usePreferences();
  return (
    <Page>
      <TitleBar title="Settings" />
      <PageScroll>
        <ViewDefaults />
        <Section title="Theme">
          <Choice
            label="Theme"
            options={THEME_CHOICES}
            names={THEME_NAMES}
            value={values.theme}
            onChange={(theme) => update({ theme })}
          />
        </Section>
        <Sources />
        <Deferred>
          <HistoryStatus />
          <Section title="Privacy">
            <Card>
              {privacy.map((paragraph) => (
                <Typography key={paragraph}>{paragraph}</Typography>
              ))}
            </Card>
          </Section>
          <Typography variant="caption" centred>
            Nightlanes version {app.version}
          </Typography>
        </Deferred>
      </PageScroll>
      <SyncFooter />
    </Page>
  );
});
