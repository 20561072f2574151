import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactElement {
  return (
    <Row isSpread isWrapping style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.input,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
