import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { IconTile, type TonedIcon } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends TonedIcon {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** Shown beside the title; it moves below the title when both do not fit. */
  value?: ReactNode;
  /** Shown at the end of the row, centered vertically. */
  accessory?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  accessory,
  children,
  hasChevron = false,
  onPress,
}: Props): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body}>
        <Row isSpread isWrapping>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {typeof value === 'string' ? (
            <Text variant="secondary" color="textSecondary">
              {value}
            </Text>
          ) : (
            value
          )}
        </Row>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
  body: { flex: 1, gap: 2 },
});
