import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { FIXED_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { REDUCED_FONT_SCALE } from '../theme/typography';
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
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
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
