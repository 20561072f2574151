import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { REDUCED_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title?: string;
  action?: 'back' | 'close';
  /** Defaults to going back. */
  onActionPress?: () => void;
}

export function ScreenHeader({
  title,
  action = 'back',
  onActionPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={action === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${action}`)}
        onPress={onActionPress ?? navigation.goBack}
      />
      {title !== undefined && (
        <Text
          role="heading"
          variant="button"
          align="center"
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  title: { flex: 1, marginRight: SIZES.touchTarget + SPACING.xs },
});
