import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import type { SourceShare } from '../../../sleep/types';
import { useContents, useHistory } from '../../../stores';
import { round } from '../../../utils/math';
import { REPORTS_NAMES } from '../../../utils/words';

export const SourceShares = observer(({ day }: { day: number }) => {
  const history = useHistory();
  const shares = useContents().of(day)?.sources;
  return shares ? (
    <Section title="Sources">
      <Card>
        {shares.map((share, index) => (
          <Fragment key={share.sourceId}>
            {index > 0 && <Divider />}
            <View accessible>
              <Typography variant="strong" numberOfLines={2}>
                {history.sourceName(share.sourceId)}
              </Typography>
              <Typography variant="caption">{shareText(share)}</Typography>
            </View>
          </Fragment>
        ))}
        {shares.some((share) => round(share.trimmedMin) > 0) && (
          <>
            <Divider />
            <Typography variant="caption">
              Where records overlap, each minute counts once and the rest is
              trimmed, so a tracker’s own app may show another total.
            </Typography>
          </>
        )}
      </Card>
    </Section>
  ) : null;
});

function shareText({ reports, usedMin, trimmedMin }: SourceShare): string {
  const kind = REPORTS_NAMES[reports];
  return reports === 'inBed'
    ? kind
    : `${kind} · ${round(usedMin)} min used · ${round(trimmedMin)} min trimmed`;
}
