import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsForeground } from '../../../hooks/useIsForeground';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';
import { CameraSideButton } from './CameraSideButton';
import { LiveCamera } from './LiveCamera';
import { useGalleryPicker } from './useGalleryPicker';

interface Props {
  isPermitted: boolean;
}

export function Viewfinder({ isPermitted }: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const pickGalleryPhoto = useGalleryPicker();
  const [startCount, setStartCount] = useState(0);

  return (
    <View style={styles.viewfinder}>
      {/* The stack keeps this screen mounted, and the call needs the camera released. */}
      {isPermitted && isFocused && (
        <LiveCamera
          key={startCount}
          isActive={isForeground}
          onRestart={() => setStartCount(startCount + 1)}
        />
      )}
      {pickGalleryPhoto && (
        <CameraSideButton
          side="right"
          icon="image-outline"
          label={t('detector.gallery')}
          onPress={pickGalleryPhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.videoBackground,
  },
});
