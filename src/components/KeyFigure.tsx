import type { ReactElement } from 'react';
import { Typography } from './Typography';

interface Props {
  value: string;
  unit: string;
}

export function KeyFigure({ value, unit }: Props): ReactElement {
  return (
    <Typography variant="display">
      {`${value} `}
      <Typography variant="heading" quiet>
        {unit}
      </Typography>
    </Typography>
  );
}
