import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

type ToastCardProps = ToastConfigParams<{ onRetry?: () => void }>;

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props: { onRetry },
}: ToastCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isError = type === 'error';
  useAnnouncement(isVisible ? text1 : null);

  function handleRetry(): void {
    hide();
    onRetry?.();
  }

  if (!isVisible) return null;
  return (
    <Row
      role="alert"
      gap="md"
      style={[
        styles.toast,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <IconTile
        icon={isError ? 'alert-circle' : 'check'}
        tone={isError ? 'danger' : 'success'}
        size={36}
        isRound
      />
      <Text variant="secondaryStrong" style={styles.message}>
        {text1}
      </Text>
      {onRetry && (
        <TextButton label={t('common.retry')} onPress={handleRetry} />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: 62,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: '0 8px 24px rgba(2, 6, 23, 0.22)',
  },
  message: { flex: 1 },
});
