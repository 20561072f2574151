import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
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
  const title = t(`call.state.${state}`);
  const isFallbackShown = state === 'failed' || (isSlow && state !== 'ended');
  useAnnouncement(isFallbackShown ? t('call.phoneFallback') : title);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PHONE_FALLBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="status" style={styles.panel}>
      {state === 'failed' ? (
        <Icon name="video-off-outline" size={36} />
      ) : (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={FIXED_COLORS.white}
        />
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {isFallbackShown && (
        <Text variant="secondary" align="center">
          {t('call.phoneFallback')}
        </Text>
      )}
      {state === 'failed' && (
        <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.statusCard,
    backgroundColor: FIXED_COLORS.overlay,
  },
});
