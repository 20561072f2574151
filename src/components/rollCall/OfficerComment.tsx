import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollCall } from '../../domain/models';
import { Notice } from '../Notice';
import { ROLL_CALL_OUTCOME_ICONS } from './rollCallIcons';

interface Props {
  rollCall: RollCall;
}

export function OfficerComment({
  rollCall: { status, officerComment },
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!officerComment) return null;
  return (
    <Notice
      icon="message-text-outline"
      tone={
        status === 'approved' ? 'accent' : ROLL_CALL_OUTCOME_ICONS[status].tone
      }
      title={t(
        status === 'rejected' ? 'fields.reason' : 'fields.officerComment',
      )}
      message={officerComment}
    />
  );
}
