import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../../components/Text';
import { SECOND_MS } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { formatStopwatch } from '../../../i18n/formatters';

interface Props extends ComponentProps<typeof Text> {
  startedAt: string | null;
}

export function Stopwatch({ startedAt, ...textProps }: Props): ReactElement {
  const nowMs = useNow(SECOND_MS);
  return (
    <Text isTabular {...textProps}>
      {formatStopwatch(startedAt ? nowMs - Date.parse(startedAt) : 0)}
    </Text>
  );
}
