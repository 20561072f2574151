import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollCall } from '../../domain/models';
import { getRollCallOutcome } from '../../domain/rollCalls';
import { Badge } from '../Badge';
import { ROLL_CALL_OUTCOME_ICONS } from './rollCallIcons';

interface Props {
  rollCall: RollCall;
}

export function RollCallBadge({ rollCall }: Props): ReactElement {
  const { t } = useTranslation();
  const outcome = getRollCallOutcome(rollCall);
  return (
    <Badge
      label={t(`rollCall.outcome.${outcome}`)}
      {...ROLL_CALL_OUTCOME_ICONS[outcome]}
    />
  );
}
