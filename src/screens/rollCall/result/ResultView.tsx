import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Footer } from '../../../components/Footer';
import { Notice } from '../../../components/Notice';
import { OfficerComment } from '../../../components/rollCall/OfficerComment';
import { ROLL_CALL_OUTCOME_ICONS } from '../../../components/rollCall/rollCallIcons';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import type { HapticEffect } from '../../../device/DeviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import type { RollCall } from '../../../domain/models';
import type { FinalOutcome } from '../../../domain/rollCalls';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { resultDismissed } from '../../../store/callSlice';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { OutcomeIcon } from './OutcomeIcon';
import { ResultActions } from './ResultActions';
import { VerdictCard } from './VerdictCard';

const HAPTIC_EFFECTS: Partial<Record<FinalOutcome, HapticEffect>> = {
  approved: 'success',
  rejected: 'error',
};

interface Props {
  rollCall: RollCall;
  outcome: FinalOutcome;
}

export function ResultView({ rollCall, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useDevice();

  const title = t(`result.title.${outcome}`);
  const message =
    outcome === 'approved' || outcome === 'rejected'
      ? t(`result.${outcome}.${rollCall.kind}`)
      : t(`result.message.${outcome}`);
  const isUncheckedDeparture =
    rollCall.status === 'cancelled' && rollCall.kind === 'departure';
  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    haptics.playEffect(HAPTIC_EFFECTS[outcome] ?? 'warning');
  }, [haptics, outcome]);

  // Until the driver leaves this screen, a restart shows the result again.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(resultDismissed(rollCall.id)),
      ),
    [navigation, dispatch, rollCall.id],
  );

  return (
    <Screen>
      <ScrollContent>
        <OutcomeIcon {...ROLL_CALL_OUTCOME_ICONS[outcome]} />
        <View style={styles.message}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {isUncheckedDeparture && (
          <Notice
            icon="car-off"
            tone="warning"
            message={t('result.doNotDrive')}
          />
        )}
        <OfficerComment rollCall={rollCall} />
        <VerdictCard rollCall={rollCall} />
      </ScrollContent>
      <Footer isTransparent>
        <ResultActions rollCall={rollCall} outcome={outcome} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
