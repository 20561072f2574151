import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SECOND_MS } from '../../../domain/time';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';

const PHONE_FALLBACK_DELAY_MS = 8 * SECOND_MS;

interface Props {
  state: 'connecting' | 'reconnecting' | 'ended' | 'failed';
  onRetry: () => void;
}

/** Shown while there is no video. If that lasts, it explains that the officer may phone instead. */
export function ConnectionPanel({ state, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  // A video that ends without a verdict following was taken over by the driver's other phone.
  const hasFailed = state === 'failed' || (state === 'ended' && isSlow);
  const isFallbackShown = hasFailed || isSlow;
  const title = t(`call.state.${hasFailed ? 'failed' : state}`);
  useAnnouncement(
    isFallbackShown ? `${title} ${t('call.phoneFallback')}` : title,
  );

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PHONE_FALLBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="status" style={styles.panel}>
      <Row gap="md">
        {hasFailed ? (
          <Icon name="video-off-outline" />
        ) : (
          <ActivityIndicator aria-hidden color={FIXED_COLORS.white} />
        )}
        <Text variant="heading">{title}</Text>
      </Row>
      {isFallbackShown && (
        <Text variant="secondary" align="center">
          {t('call.phoneFallback')}
        </Text>
      )}
      {hasFailed && (
        <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    marginTop: 'auto',
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.statusCard,
    backgroundColor: FIXED_COLORS.overlay,
  },
});
