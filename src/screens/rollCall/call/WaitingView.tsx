import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCancelRollCallMutation } from '../../../api/rollCalls';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Footer } from '../../../components/Footer';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import type { RollCall } from '../../../domain/models';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SPACING } from '../../../theme/metrics';
import { StepHeader } from '../components/StepHeader';
import { Stopwatch } from './Stopwatch';
import { WaitingRings } from './WaitingRings';

interface Props {
  rollCall: RollCall;
}

export function WaitingView({ rollCall }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompactHeight = useIsCompactHeight();
  const askConfirmation = useConfirmation();
  const cancelMutation = useCancelRollCallMutation();
  const [cancelRollCall, isCancelling] = useAction(() =>
    cancelMutation.mutateAsync(rollCall.id),
  );
  useAnnouncement(t('call.waitingTitle'));

  async function handleCancel(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'cancel',
      tone: 'danger',
      title: t('call.cancelTitle'),
      message: t('call.cancelMessage'),
      confirmLabel: t('call.cancelConfirm'),
      cancelLabel: t('call.keepWaiting'),
    });
    if (isConfirmed) cancelRollCall();
  }

  return (
    <Screen>
      <StepHeader
        title={t(`rollCall.title.${rollCall.kind}`)}
        currentStep="call"
        action="close"
      />
      <ScrollContent>
        <WaitingRings />
        <View style={styles.message}>
          <Text
            role="heading"
            variant={isCompactHeight ? 'subtitle' : 'title'}
            align="center"
          >
            {t('call.waitingTitle')}
          </Text>
          <Text color="textSecondary" align="center">
            {t(isOnline ? 'call.waitingMessage' : 'call.waitingOfflineMessage')}
          </Text>
        </View>
        <Card style={styles.statistics}>
          <View accessible aria-live="polite" style={styles.statistic}>
            <Text variant="secondary" color="textSecondary" align="center">
              {t('call.queuePosition')}
            </Text>
            <Text variant="title" isTabular>
              {rollCall.queuePosition ?? '—'}
            </Text>
          </View>
          <Divider />
          <View accessible style={styles.statistic}>
            <Text variant="secondary" color="textSecondary" align="center">
              {t('call.waitingTime')}
            </Text>
            <Stopwatch variant="title" startedAt={rollCall.queuedAt} />
          </View>
        </Card>
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          style={styles.timeoutNote}
        >
          {t('call.timeoutNote')}
        </Text>
      </ScrollContent>
      <Footer isTransparent>
        <Button
          label={t('call.cancel')}
          variant="secondary"
          isLoading={isCancelling}
          onPress={handleCancel}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, marginBottom: SPACING.xs },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  timeoutNote: { marginBottom: 'auto' },
});
