import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecordPhotoQuery } from '../../../hooks/useRecordPhotoQuery';
import type { RecordPhoto } from '../../../services/recordPhotos';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

export function RecordPhotoCard(photo: RecordPhoto): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: uri, isFetching, refetch } = useRecordPhotoQuery(photo);
  const cardStyle = [styles.card, { backgroundColor: colors.surfaceMuted }];

  if (uri) {
    return (
      <Touchable
        aria-label={t('history.enlargePhoto')}
        onPress={() => navigation.navigate('PhotoViewer', { uri })}
        style={cardStyle}
      >
        <Image
          aria-label={t('detector.title')}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.enlargeIcon}>
          <Icon name="arrow-expand" size={20} color="onPrimary" />
        </View>
      </Touchable>
    );
  }
  if (isFetching) {
    return (
      <View style={cardStyle}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      </View>
    );
  }
  return (
    <View style={cardStyle}>
      <Icon name="image-off-outline" size={36} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" align="center">
        {t(isOnline ? 'history.photoFailed' : 'history.photoNeedsNetwork')}
      </Text>
      {isOnline && (
        <TextButton label={t('common.tryAgain')} onPress={refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  enlargeIcon: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    padding: 10,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.overlay,
  },
});
