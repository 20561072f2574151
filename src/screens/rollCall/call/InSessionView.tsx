import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/Icon';
import { ROLL_CALL_KIND_ICONS } from '../../../components/rollCall/rollCallIcons';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import type { RollCall } from '../../../domain/models';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { CALL_PERMISSIONS } from '../../../hooks/usePermissions';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';
import { useRequiredPermissions } from '../useRequiredPermissions';
import { CallControls } from './CallControls';
import { CALL_HEADER_HEIGHT, CallHeader } from './CallHeader';
import { ConnectionPanel } from './ConnectionPanel';
import { PermissionPanel } from './PermissionPanel';
import { useVideoCall } from './useVideoCall';
import { VideoPage } from './VideoPage';

interface Props {
  rollCall: RollCall;
}

function CallSummary({ rollCall: { kind, readingMgL } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatReadingWithUnit } = useFormatters();
  useAnnouncement(t('call.state.connected'));

  return (
    <View style={styles.summary}>
      <Row gap="xs">
        <Icon name={ROLL_CALL_KIND_ICONS[kind]} size={18} />
        <Text
          variant="secondaryStrong"
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        >
          {`${t(`rollCall.kind.${kind}`)} · ${formatReadingWithUnit(readingMgL)}`}
        </Text>
      </Row>
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
      >
        {t('call.volumeHint')}
      </Text>
    </View>
  );
}

export function InSessionView({ rollCall }: Props): ReactElement {
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const permissions = useRequiredPermissions(CALL_PERMISSIONS);
  const videoCall = useVideoCall();
  const state =
    permissions.state === 'denied' ? 'permission_denied' : videoCall.state;
  const paddingTop = insets.top + SPACING.sm;

  useEffect(() => {
    device.haptics.playEffect('success');
  }, [device]);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop, paddingBottom: insets.bottom + SPACING.sm },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={StyleSheet.absoluteFill}>
        {rollCall.videoSession &&
          permissions.state === 'granted' &&
          videoCall.isPageMounted && (
            <VideoPage
              videoSession={rollCall.videoSession}
              selfViewTop={paddingTop + CALL_HEADER_HEIGHT + SPACING.md}
              {...videoCall.pageHandlers}
            />
          )}
      </View>
      <CallHeader rollCall={rollCall} isConnected={state === 'connected'} />
      {state === 'connected' ? (
        <CallSummary rollCall={rollCall} />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          {state === 'permission_denied' ? (
            <PermissionPanel
              missingNames={permissions.missingNames}
              onOpenSettings={
                permissions.state === 'denied'
                  ? permissions.resolveDenial
                  : device.permissions.openSettings
              }
            />
          ) : (
            <ConnectionPanel state={state} onRetry={videoCall.retryCall} />
          )}
        </ScrollView>
      )}
      {state !== 'permission_denied' && state !== 'failed' && (
        <CallControls
          isMuted={videoCall.isMuted}
          onToggleMute={videoCall.toggleMute}
          onFlipCamera={videoCall.flipCamera}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: FIXED_COLORS.videoBackground,
  },
  status: { flexGrow: 1, justifyContent: 'center' },
  summary: {
    alignSelf: 'center',
    alignItems: 'center',
    marginTop: 'auto',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.statusCard,
    backgroundColor: FIXED_COLORS.overlay,
  },
});
