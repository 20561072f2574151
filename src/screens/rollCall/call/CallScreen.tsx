import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRollCallQuery } from '../../../api/rollCalls';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useDevice } from '../../../device/DeviceContext';
import type { RollCall } from '../../../domain/models';
import { getRollCallOutcome } from '../../../domain/rollCalls';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { MainScreenProps } from '../../../navigation/routes';
import { RADII, SPACING } from '../../../theme/metrics';
import { AppearanceContext } from '../../../theme/ThemeContext';
import { ResultView } from '../result/ResultView';
import { InSessionView } from './InSessionView';
import { WaitingView } from './WaitingView';

function ActiveCall({ rollCall }: { rollCall: RollCall }): ReactElement {
  const { t } = useTranslation();
  const { keepAwake } = useDevice();
  const isInSession = rollCall.status === 'in_session';

  useEffect(() => {
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake]);

  useLeaveGuard(true, {
    icon: 'video-off-outline',
    tone: 'warning',
    title: t('call.leaveTitle'),
    message: t(
      isInSession ? 'call.leaveInSessionMessage' : 'call.leaveQueuedMessage',
    ),
    confirmLabel: t('call.leave'),
    cancelLabel: t('call.stay'),
  });

  if (!isInSession) return <WaitingView rollCall={rollCall} />;
  return (
    <AppearanceContext value="dark">
      <InSessionView rollCall={rollCall} />
    </AppearanceContext>
  );
}

function CallSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock width={130} height={130} borderRadius={RADII.pill} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="45%" height={16} />
      </View>
    </Skeleton>
  );
}

export function CallScreen({ route }: MainScreenProps<'Call'>): ReactElement {
  const { t } = useTranslation();
  const rollCallQuery = useRollCallQuery(route.params.rollCallId);
  const rollCall = rollCallQuery.data;

  if (!rollCall) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.RollCall')} action="close" />
        <QueryFallback queries={[rollCallQuery]} skeleton={<CallSkeleton />} />
      </Screen>
    );
  }

  const outcome = getRollCallOutcome(rollCall);
  if (outcome === 'draft' || outcome === 'queued' || outcome === 'in_session') {
    // The key closes a confirmation sheet that is open when the officer joins.
    return <ActiveCall key={outcome} rollCall={rollCall} />;
  }
  return <ResultView rollCall={rollCall} outcome={outcome} />;
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});
