import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Logo } from '../../../components/illustrations/Logo';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';

interface Props {
  name: string;
  nowMs: number;
}

function getDayPeriod(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(nowMs).getHours();
  if (hour >= 3 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function GreetingHeader({ name, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          variant="secondary"
          color="textSecondary"
        >
          {t(`home.greeting.${getDayPeriod(nowMs)}`)}
        </Text>
        <Text
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          variant="heading"
          numberOfLines={2}
        >
          {t('home.name', { name })}
        </Text>
      </View>
      <Logo size={34} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
