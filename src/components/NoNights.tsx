import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { WEEKDAYS } from '../sleep/types';
import { useHistory, usePreferences } from '../stores';
import { ActionButton } from './ActionButton';
import { Message } from './Message';
import { Notices } from './Notices';

/** Says why a history that has samples shows no nights. */
export const NoNights = observer(() => {
  const navigation = useNavigation();
  const { update } = usePreferences();
  return useHistory().nights.length > 0 ? (
    <Message title="No nights match these days">
      <ActionButton
        label="Show every day"
        onPress={() => update({ weekdays: [...WEEKDAYS] })}
      />
      <Notices />
    </Message>
  ) : (
    <Message
      title="No nights to show"
      text="The sources that are switched on have no usable nights."
    >
      <ActionButton
        label="Choose sources"
        onPress={() => navigation.navigate('Settings')}
      />
      <Notices />
    </Message>
  );
});
