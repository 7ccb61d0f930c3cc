import { observer } from 'mobx-react-lite';
import { MAX_NIGHT_SAMPLES } from '../sleep/trimming';
import { useDevice, useHistory, usePreferences, useSync } from '../stores';
import { formatCount, formatDay } from '../utils/format';
import { ActionButton } from './ActionButton';
import { HealthSettingsButton } from './HealthSettingsButton';
import { Notice } from './Notice';

/** Whatever keeps the nights on screen from being whole, current or saved. */
export const Notices = observer(() => {
  const { status, errorMessage, requestAccess } = useSync();
  const { olderNightsHidden, refusedDays } = useHistory();
  const { saveFailed, save } = usePreferences();
  const { directions } = useDevice().health;
  const denied = status === 'denied';
  return (
    <>
      {errorMessage !== null && (
        <Notice
          isError
          text={denied ? `${errorMessage} ${directions}` : errorMessage}
        >
          <ActionButton primary label="Retry" onPress={requestAccess} />
          {denied && <HealthSettingsButton />}
        </Notice>
      )}
      {saveFailed && (
        <Notice
          isError
          text="Your view choices could not be saved. Your phone’s storage may be full."
        >
          <ActionButton label="Save again" onPress={save} />
        </Notice>
      )}
      {olderNightsHidden && !denied && (
        <Notice text="Older nights are hidden, because Nightlanes may read only recent sleep.">
          <HealthSettingsButton />
        </Notice>
      )}
      {refusedDays.length > 0 && <Notice text={refusalText(refusedDays)} />}
    </>
  );
});

function refusalText(days: readonly number[]): string {
  const newest = formatDay(days[days.length - 1], 'D MMMM YYYY');
  const subject =
    days.length === 1
      ? `The night of ${newest} is`
      : `${days.length} nights, the latest on ${newest}, are`;
  const limit = formatCount(MAX_NIGHT_SAMPLES, 'sample');
  return `${subject} left out: a night can hold at most ${limit}.`;
}
