import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../../components/GradientFill';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { FIXED_COLORS, type Gradient } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';

interface Props {
  gradient: Gradient;
  icon: IconName;
  caption: string;
  title: string;
  children: ReactNode;
}

export function StatusCardFrame({
  gradient,
  icon,
  caption,
  title,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <GradientFill gradient={gradient} />
      <Row>
        <View style={styles.text}>
          <Text
            variant="secondaryStrong"
            color="onPrimary"
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          >
            {caption}
          </Text>
          <Text role="heading" variant="display" color="onPrimary">
            {title}
          </Text>
        </View>
        <View style={styles.icon}>
          <Icon name={icon} size={30} color="onPrimary" />
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg + 2,
    borderRadius: RADII.statusCard,
    overflow: 'hidden',
  },
  text: { flex: 1 },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
});
