import type { ReactElement } from 'react';

import {
  formatReading,
  isPositiveReading,
  READING_UNIT,
} from '../../domain/reading';
import { Quantity } from '../Quantity';

interface Props {
  readingMgL: number | null;
}

export function Reading({ readingMgL }: Props): ReactElement {
  return (
    <Quantity
      value={formatReading(readingMgL)}
      unit={READING_UNIT}
      color={isPositiveReading(readingMgL) ? 'danger' : undefined}
    />
  );
}
