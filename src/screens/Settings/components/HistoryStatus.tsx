import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { Card, Divider } from '../../../components/Card';
import { Notices } from '../../../components/Notices';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Spread } from '../../../components/Spread';
import { Typography } from '../../../components/Typography';
import { useClock, useDevice, useHistory, useSync } from '../../../stores';
import { formatCount, formatDayRange, NO_VALUE } from '../../../utils/format';

export const HistoryStatus = observer(() => {
  const clock = useClock();
  const { name } = useDevice().health;
  const { nights, skippedCount } = useHistory();
  const { lastSyncAt, status, reimport } = useSync();
  const [isConfirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);

  const facts = {
    'Last sync':
      lastSyncAt === null ? 'Not finished yet' : clock.moment(lastSyncAt),
    History: formatCount(nights.length, 'night'),
    Dates:
      nights.length > 0
        ? formatDayRange(nights[nights.length - 1].day, nights[0].day)
        : NO_VALUE,
    'Skipped samples': String(skippedCount),
  };
  return (
    <Section title="Sync" aside={name}>
      <Notices />
      <Card>
        {Object.entries(facts).map(([label, value]) => (
          <Spread key={label} accessible>
            <Typography quiet>{label}</Typography>
            <Typography>{value}</Typography>
          </Spread>
        ))}
        {skippedCount > 0 && (
          <Typography variant="caption">
            These have an unknown stage or an impossible time, such as no length
            or more than 24 h.
          </Typography>
        )}
        <Divider />
        <ActionButton
          label="Re-import history"
          disabled={status === 'importing'}
          onPress={() => setConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <Sheet title="Read your whole history again?" onClose={close}>
          <Typography>
            Your nights stay as they are until the import has finished. Then
            they are replaced, and any that {name} no longer shares are removed
            from this app.
          </Typography>
          <ActionButton
            primary
            label="Re-import"
            onPress={() => {
              close();
              void reimport();
            }}
          />
          <ActionButton label="Cancel" onPress={close} />
        </Sheet>
      )}
    </Section>
  );
});
