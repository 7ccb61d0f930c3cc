import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import { Card, Divider } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import type { SourceInfo } from '../../../services/storage/history';
import { useHistory, useSync } from '../../../stores';
import { SourceRow } from './SourceRow';

export const Sources = observer(() => {
  const { chooseSources } = useSync();
  const saved = useHistory().sources;
  // A choice shows at once, though it waits its turn behind any running sync.
  const [pending, setPending] = useState<SourceInfo[] | null>(null);
  const sources = pending ?? saved;
  const enabledCount = sources.filter((source) => source.enabled).length;

  const choose = async (changes: Record<number, SourceInfo>): Promise<void> => {
    const next = sources.map((source, index) => changes[index] ?? source);
    setPending(next);
    await chooseSources(next);
    setPending((latest) => (latest === next ? null : latest));
  };

  return (
    <Section title="Sources">
      <Card>
        {sources.map((source, index) => (
          <Fragment key={source.id}>
            <SourceRow
              source={source}
              canToggle={!source.enabled || enabledCount > 1}
              canMove={(step) => index + step in sources}
              onToggle={() =>
                choose({ [index]: { ...source, enabled: !source.enabled } })
              }
              onMove={(step) =>
                choose({
                  [index]: sources[index + step],
                  [index + step]: source,
                })
              }
            />
            <Divider />
          </Fragment>
        ))}
        <Typography variant="caption">
          Where two overlap, one with stages wins, and then the one higher in
          this list. Switching one off deletes nothing. At least one stays on.
        </Typography>
      </Card>
    </Section>
  );
});
