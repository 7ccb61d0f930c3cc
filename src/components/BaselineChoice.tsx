import { observer } from 'mobx-react-lite';
import { BASELINES } from '../sleep/baselines';
import { usePreferences } from '../stores';
import { BASELINE_NAMES } from '../utils/words';
import { Choice } from './Choice';

export const BaselineChoice = observer(() => {
  const { values, update } = usePreferences();
  return (
    <Choice
      label="Baseline"
      options={BASELINES}
      names={BASELINE_NAMES}
      value={values.baseline}
      onChange={(baseline) => update({ baseline })}
    />
  );
});
