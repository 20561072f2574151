import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton } from '../../components/IconButton';
import type { MainScreenProps } from '../../navigation/routes';
import { FIXED_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

const MAX_ZOOM_SCALE = 5;

export function PhotoViewerScreen({
  navigation,
  route,
}: MainScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <Image
          accessible
          aria-label={t('detector.title')}
          source={{ uri: route.params.uri }}
          resizeMode="contain"
          style={{ width, height }}
        />
      </ResumableZoom>
      <IconButton
        icon="close"
        color="onPrimary"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + SPACING.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.black },
  close: {
    position: 'absolute',
    left: SPACING.lg,
    backgroundColor: FIXED_COLORS.banner,
  },
});
