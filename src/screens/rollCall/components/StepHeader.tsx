import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { DRAFT_STEPS, type DraftStep } from '../../../domain/draft';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';

interface Props {
  title: string;
  currentStep: DraftStep;
  action?: 'back' | 'close';
}

export function StepHeader({
  title,
  currentStep,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = DRAFT_STEPS.indexOf(currentStep);

  return (
    <>
      <ScreenHeader title={title} action={action} />
      <View
        accessible
        role="progressbar"
        aria-label={t('rollCall.stepProgress', {
          stepNumber: currentIndex + 1,
          stepCount: DRAFT_STEPS.length,
        })}
        style={styles.steps}
      >
        {DRAFT_STEPS.map((step, index) => {
          const isReached = index <= currentIndex;
          return (
            <View key={step} style={styles.step}>
              <View
                style={[
                  styles.bar,
                  {
                    backgroundColor: isReached ? colors.accent : colors.divider,
                  },
                ]}
              />
              <Text
                variant="captionStrong"
                color={isReached ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={REDUCED_FONT_SCALE}
              >
                {index + 1} {t(`rollCall.step.${step}`)}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  step: { flex: 1, gap: SPACING.xs },
  bar: { height: 4, borderRadius: RADII.pill },
});
