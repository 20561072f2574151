import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SIZES } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

interface Props extends TonedIcon {
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone,
  size = SIZES.iconTile,
  isRound = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: colors[`${tone}Surface`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} color={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
