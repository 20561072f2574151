import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { FIXED_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} color="onPrimary" />
      <Text
        variant="secondaryStrong"
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
      >
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.banner,
  },
});
