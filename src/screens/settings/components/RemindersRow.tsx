import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../device/DeviceContext';
import { useCanScheduleExactAlarms } from '../../../hooks/useCanScheduleExactAlarms';
import {
  NOTIFICATION_PERMISSIONS,
  usePermissions,
} from '../../../hooks/usePermissions';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  notificationPromptShown,
  remindersToggled,
} from '../../../store/preferencesSlice';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING, TRANSITION_DURATION_MS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const THUMB_TRAVEL = 20;

/** Only draws the state. The whole row is the switch, so it is a large touch target. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? FIXED_COLORS.brand : colors.inputBorder },
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { areRemindersEnabled, hasPromptedForNotifications } = useAppSelector(
    state => state.preferences,
  );
  const device = useDevice();
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  const permission = usePermissions(NOTIFICATION_PERMISSIONS);
  const isRefused =
    permission.state === 'denied' ||
    (permission.state === 'undetermined' && hasPromptedForNotifications);

  async function handleToggle(): Promise<void> {
    dispatch(remindersToggled(!areRemindersEnabled));
    if (areRemindersEnabled) return;
    dispatch(notificationPromptShown());
    await permission.requestPermissions();
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('settings.reminders')}
        aria-checked={areRemindersEnabled}
        onPress={handleToggle}
      >
        <ListRow
          icon="bell-outline"
          tone="success"
          title={t('settings.reminders')}
          accessory={<SwitchIndicator isOn={areRemindersEnabled} />}
        />
      </Touchable>
      {areRemindersEnabled && isRefused && (
        <View style={styles.notice}>
          <Notice
            icon="bell-off-outline"
            tone="warning"
            message={t('permissions.notificationsMessage')}
            action={{
              label: t('permissions.openSettings'),
              onPress: permission.resolveDenial,
            }}
          />
        </View>
      )}
      {areRemindersEnabled && !isRefused && !canScheduleExactAlarms && (
        <View style={styles.notice}>
          <Notice
            icon="alarm-off"
            tone="warning"
            message={t('permissions.alarmsMessage')}
            action={{
              label: t('permissions.openSettings'),
              onPress: device.permissions.openAlarmSettings,
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  notice: { paddingBottom: SPACING.lg },
});
