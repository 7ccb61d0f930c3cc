import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Card } from '../../../components/Card';
import { Spread } from '../../../components/Spread';
import { Typography } from '../../../components/Typography';

interface Props extends ViewProps {
  title: string;
  aside?: string;
  /** One plain sentence on what the figure means. */
  meaning: string;
  /** Says what is missing, and stands in place of the figure. */
  lacking?: string | false;
}

export function Figure({
  title,
  aside,
  meaning,
  lacking,
  children,
  ...rest
}: Props): ReactElement {
  return (
    <Card {...rest}>
      <Spread>
        <Typography variant="heading" role="heading" aria-level={2}>
          {title}
        </Typography>
        {aside && !lacking ? (
          <Typography variant="caption">{aside}</Typography>
        ) : null}
      </Spread>
      {lacking ? (
        <Typography>Not enough nights. {lacking}</Typography>
      ) : (
        children
      )}
      <Typography variant="caption">{meaning}</Typography>
    </Card>
  );
}
