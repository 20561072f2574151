import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ROLL_CALL_KIND_ICONS } from '../../../components/rollCall/rollCallIcons';
import {
  type Duty,
  findStartableDriverRequest,
  getRegularRollCallKind,
  getResumableDraft,
} from '../../../domain/duty';
import { useOpenRollCall } from '../../../hooks/useOpenRollCall';
import { showCall } from '../../../navigation/rollCallNavigation';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { DraftCard } from './DraftCard';

interface Props {
  duty: Duty;
}

/** Home's main action: return to the call, continue the draft, or start the next roll call. */
export function RollCallAction({ duty }: Props): ReactElement {
  const { t } = useTranslation();
  const rollCallId = useAppSelector(state => state.call.rollCallId);
  const draft = useAppSelector(state => getResumableDraft(state.draft, duty));
  const openRollCall = useOpenRollCall();

  if (rollCallId) {
    return (
      <Card style={styles.card}>
        <ListRow
          icon="face-agent"
          tone="accent"
          title={t('home.callInProgress')}
          subtitle={t('home.callInProgressMessage')}
        />
        <Button
          label={t('home.returnToCall')}
          icon="video-outline"
          onPress={() => showCall(rollCallId)}
        />
      </Card>
    );
  }
  if (draft) {
    return (
      <DraftCard
        draft={draft}
        onContinue={() => openRollCall(draft.kind, duty)}
      />
    );
  }

  const kind = getRegularRollCallKind(duty);
  const isSecondary =
    duty.returnedTrip !== null ||
    findStartableDriverRequest(duty) !== undefined;
  return (
    <Button
      label={t(`rollCall.title.${kind}`)}
      icon={ROLL_CALL_KIND_ICONS[kind]}
      variant={isSecondary ? 'secondary' : 'primary'}
      onPress={() => openRollCall(kind, duty)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
