import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorIllustration } from '../components/illustrations/ErrorIllustration';
import { ScrollContent } from '../components/ScrollContent';
import { useDevice } from '../device/DeviceContext';
import { useTheme } from '../theme/ThemeContext';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { splash } = useDevice();

  useEffect(() => {
    void splash.hideSplash();
  }, [splash]);

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollContent>
        <EmptyState
          illustration={<ErrorIllustration />}
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
        >
          <Button label={t('common.backToHome')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
