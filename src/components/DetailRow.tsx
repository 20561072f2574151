import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SIZES, SPACING } from '../theme/metrics';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  /** A string is shown in the standard value style. */
  children: ReactNode;
  valueColor?: ColorName;
}

export function DetailRow({
  label,
  children,
  valueColor,
}: Props): ReactElement {
  return (
    <Row gap="md" isSpread isWrapping style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="bodyStrong" color={valueColor} isTabular>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, paddingVertical: SPACING.sm },
});
