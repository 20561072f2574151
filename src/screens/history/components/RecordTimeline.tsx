import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ROLL_CALL_OUTCOME_ICONS } from '../../../components/rollCall/rollCallIcons';
import { Text } from '../../../components/Text';
import type { RollCall } from '../../../domain/models';
import { getRollCallOutcome } from '../../../domain/rollCalls';
import { useFormatters } from '../../../hooks/useFormatters';

const METHOD_ICONS = {
  video: 'video-check',
  phone: 'phone-check',
  in_person: 'account-check',
} as const;

interface Props {
  rollCall: RollCall;
}

/** Lists the record's events, each with its time and author. */
export function RecordTimeline({ rollCall }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const {
    photoSource,
    photoCapturedAt,
    queuedAt,
    decidedAt,
    verificationMethod,
    cancelledAt,
    cancelReason,
    managerConfirmedAt,
  } = rollCall;
  const outcome = getRollCallOutcome(rollCall);

  return (
    <ListCard>
      {photoSource && photoCapturedAt && (
        <ListRow
          icon={photoSource === 'camera' ? 'camera' : 'image'}
          tone="neutral"
          title={t(`history.photoSource.${photoSource}`)}
          subtitle={formatDayTime(photoCapturedAt)}
        />
      )}
      {queuedAt && (
        <ListRow
          icon="send"
          tone="neutral"
          title={t('history.sent')}
          subtitle={formatDayTime(queuedAt)}
        />
      )}
      {decidedAt && verificationMethod && (
        <ListRow
          icon={METHOD_ICONS[verificationMethod]}
          tone={ROLL_CALL_OUTCOME_ICONS[outcome].tone}
          title={t(`history.verdictBy.${verificationMethod}`, {
            verdict: t(`rollCall.outcome.${outcome}`),
          })}
          subtitle={`${rollCall.officerName} · ${formatDayTime(decidedAt)}`}
        >
          <Text
            variant="secondaryStrong"
            color={rollCall.alcoholDetected ? 'danger' : 'textSecondary'}
          >
            {t(
              rollCall.alcoholDetected
                ? 'history.alcoholDetected'
                : 'history.noAlcoholDetected',
            )}
          </Text>
        </ListRow>
      )}
      {cancelledAt && cancelReason && (
        <ListRow
          {...ROLL_CALL_OUTCOME_ICONS[outcome]}
          title={t(`history.cancelReason.${cancelReason}`)}
          subtitle={formatDayTime(cancelledAt)}
        />
      )}
      {managerConfirmedAt ? (
        <ListRow
          icon="check-decagram"
          tone="accent"
          title={t('history.confirmed')}
          subtitle={`${rollCall.managerConfirmedBy} · ${formatDayTime(managerConfirmedAt)}`}
        />
      ) : (
        <ListRow
          icon="check-decagram-outline"
          tone="neutral"
          title={t('history.unconfirmed')}
          titleColor="textSecondary"
        />
      )}
    </ListCard>
  );
}
