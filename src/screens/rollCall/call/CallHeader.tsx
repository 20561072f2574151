import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { RollCall } from '../../../domain/models';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';
import { Stopwatch } from './Stopwatch';

/** Fixed, because the video page places the self-view below it. */
export const CALL_HEADER_HEIGHT = 68;

interface Props {
  rollCall: RollCall;
  isConnected: boolean;
}

export function CallHeader({ rollCall, isConnected }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const tone = isConnected ? 'success' : 'warning';

  return (
    <Row style={styles.header}>
      <Avatar name={rollCall.officerName ?? ''} />
      <View style={styles.officer}>
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        >
          {rollCall.officerName}
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        >
          {t('call.officerRole')}
        </Text>
      </View>
      <Row
        style={[
          styles.stopwatch,
          { backgroundColor: colors[`${tone}Surface`] },
        ]}
      >
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
        <Stopwatch
          variant="captionStrong"
          color={tone}
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          startedAt={rollCall.joinedAt}
        />
      </Row>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={styles.close}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    height: CALL_HEADER_HEIGHT,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.statusCard,
    backgroundColor: FIXED_COLORS.overlay,
  },
  officer: { flex: 1 },
  stopwatch: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  dot: { width: 7, height: 7, borderRadius: RADII.pill },
  close: { marginHorizontal: -SPACING.xs },
});
