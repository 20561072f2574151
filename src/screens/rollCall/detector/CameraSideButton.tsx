import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { FIXED_COLORS } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

interface Props {
  side: 'left' | 'right';
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function CameraSideButton({
  side,
  ...buttonProps
}: Props): ReactElement {
  return (
    <IconButton
      {...buttonProps}
      color="onPrimary"
      style={[styles.button, { [side]: SPACING.xxl }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 30,
    width: 48,
    height: 48,
    backgroundColor: FIXED_COLORS.overlay,
  },
});
