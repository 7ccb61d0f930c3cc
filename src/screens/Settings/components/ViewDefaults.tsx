import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { BaselineChoice } from '../../../components/BaselineChoice';
import { Card, Divider } from '../../../components/Card';
import { Choice } from '../../../components/Choice';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { COMPARE_MODES } from '../../../sleep/baselines';
import { usePreferences } from '../../../stores';
import { COMPARE_MODE_NAMES } from '../../../utils/words';

export const ViewDefaults = observer(() => {
  const { values, hasDefaultView, update, resetFilters } = usePreferences();
  const [wasReset, setReset] = useState(false);
  return (
    <Section title="View">
      <Card>
        <Typography variant="strong">Default baseline</Typography>
        <BaselineChoice />
        <Typography variant="strong">Default comparison</Typography>
        <Choice
          label="Comparison"
          options={COMPARE_MODES}
          names={COMPARE_MODE_NAMES}
          value={values.compareMode}
          onChange={(compareMode) => update({ compareMode })}
        />
        <Divider />
        <ActionButton
          label="Reset filters"
          onPress={() => {
            resetFilters();
            setReset(true);
          }}
        />
        <Typography variant="caption" aria-live="polite">
          {wasReset && hasDefaultView
            ? 'Done. The defaults are back for days, stages, order, comparison and the Timeline’s view.'
            : 'Restores the defaults for days, stages, order, comparison and the Timeline’s view.'}
        </Typography>
      </Card>
    </Section>
  );
});
