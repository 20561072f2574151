import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { CameraHandle } from '../../../device/DeviceAdapters';
import { useAction } from '../../../hooks/useAction';
import {
  DETECTOR_JPEG_OPTIONS,
  saveDraftPhoto,
} from '../../../services/draftPhotos';
import { useServices } from '../../../services/ServicesContext';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';
import { CameraSideButton } from './CameraSideButton';
import { useCameraStatus } from './useCameraStatus';

interface Props {
  isActive: boolean;
  onRestart: () => void;
}

export function LiveCamera({ isActive, onRestart }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { CameraView, haptics } = services.device;
  const cameraRef = useRef<CameraHandle>(null);
  const { status, hasTorch, onStarted, onError } = useCameraStatus();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [capturePhoto, isCapturing] = useAction(async () => {
    if (!cameraRef.current) return;
    haptics.playEffect('impact');
    const temporaryPath = await cameraRef.current.capturePhoto(
      DETECTOR_JPEG_OPTIONS,
    );
    await saveDraftPhoto(services, {
      temporaryPath,
      source: 'camera',
      capturedAt: new Date(),
    });
  });
  const isBusy = status === 'starting' || isCapturing;

  if (status === 'failed') {
    return (
      <View role="alert" style={styles.failure}>
        <Icon name="camera-off-outline" size={40} color="onPrimary" />
        <Text color="onPrimary" align="center">
          {t('detector.cameraFailed')}
        </Text>
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          variant="secondary"
          onPress={onRestart}
        />
      </View>
    );
  }

  return (
    <View style={styles.camera}>
      <View style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={isTorchOn}
          onStarted={onStarted}
          onError={onError}
        />
      </View>
      <View style={styles.guide}>
        <View style={styles.hint}>
          <Text
            variant="secondaryStrong"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          >
            {t('detector.frameHint')}
          </Text>
          <Text
            variant="caption"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          >
            {t('detector.distanceHint')}
          </Text>
        </View>
        <View style={styles.frame} />
      </View>
      <Touchable
        aria-label={t('detector.shutter')}
        disabled={isBusy}
        onPress={() => capturePhoto()}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter}>
          {isBusy && (
            <ActivityIndicator aria-hidden color={FIXED_COLORS.banner} />
          )}
        </View>
      </Touchable>
      {hasTorch && (
        <CameraSideButton
          side="left"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'detector.torchOff' : 'detector.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
  failure: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  // Touches pass through to the camera, for tap to focus.
  guide: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.statusCard,
    backgroundColor: FIXED_COLORS.overlay,
  },
  frame: {
    flexGrow: 1,
    width: '60%',
    maxHeight: 150,
    marginVertical: 'auto',
    borderWidth: 3,
    borderRadius: RADII.card,
    borderColor: FIXED_COLORS.white,
  },
  shutter: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.overlay,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
});
