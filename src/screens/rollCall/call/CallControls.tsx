import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';

interface ControlProps {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function Control({
  icon,
  label,
  isHighlighted = false,
  onPress,
}: ControlProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control}>
      <View style={[styles.icon, isHighlighted && styles.highlightedIcon]}>
        <Icon name={icon} size={26} />
      </View>
      <Text variant="captionStrong" maxFontSizeMultiplier={REDUCED_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  isMuted: boolean;
  onToggleMute: () => void;
  onFlipCamera: () => void;
}

export function CallControls({
  isMuted,
  onToggleMute,
  onFlipCamera,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="lg" style={styles.controls}>
      <Control
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t(isMuted ? 'call.unmute' : 'call.mute')}
        isHighlighted={isMuted}
        onPress={onToggleMute}
      />
      <Control
        icon="camera-flip-outline"
        label={t('call.flip')}
        onPress={onFlipCamera}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md + 2,
    borderRadius: RADII.sheet,
    backgroundColor: FIXED_COLORS.overlay,
  },
  control: { minWidth: 76, alignItems: 'center', gap: SPACING.xs },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
  highlightedIcon: { backgroundColor: FIXED_COLORS.destructive },
});
