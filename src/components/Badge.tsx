import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import type { TonedIcon } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends TonedIcon {
  label: string;
}

export function Badge({ label, icon, tone }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Icon name={icon} size={14} color={tone} />
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.input,
  },
});
