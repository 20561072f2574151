import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { Text } from './Text';

interface Props {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A large number followed by a small unit. */
export function Quantity({
  value,
  unit,
  variant = 'display',
  color,
}: Props): ReactElement {
  return (
    <Text variant={variant} color={color} isTabular>
      {value}
      <Text
        variant="bodyStrong"
        color={color ?? 'textSecondary'}
      >{` ${unit}`}</Text>
    </Text>
  );
}
