import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { FIXED_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';

interface Props {
  fileName: string;
  style: StyleProp<ViewStyle>;
}

export function DraftPhotoImage({ fileName, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    photoFiles.getPhotoUri(fileName).then(setUri, () => setUri(null));
  }, [photoFiles, fileName]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('detector.title')}
      style={[styles.frame, style]}
    >
      {uri !== null && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.videoBackground,
  },
});
