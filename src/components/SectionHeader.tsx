import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  summary?: string;
}

export function SectionHeader({ title, summary }: Props): ReactElement {
  return (
    <Row isSpread isWrapping style={styles.header}>
      <Text role="heading" variant="secondaryStrong" color="textSecondary">
        {title}
      </Text>
      {summary !== undefined && (
        <Text variant="secondaryStrong" color="textSecondary">
          {summary}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, marginBottom: -SPACING.xs },
});
