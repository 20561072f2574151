import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/metrics';
import { LeadingIcon } from './LeadingIcon';
import { useScrollContent } from './ScrollContentContext';
import { Text } from './Text';

interface Props {
  message?: string;
}

export function FieldError({ message }: Props): ReactElement | null {
  const viewRef = useRef<View>(null);
  const { revealError, submitCount } = useScrollContent();
  useAnnouncement(message);

  useEffect(() => {
    if (message && viewRef.current) revealError(viewRef.current);
  }, [message, submitCount, revealError]);

  if (!message) return null;
  return (
    <View ref={viewRef} accessible role="alert" style={styles.error}>
      <LeadingIcon name="alert-circle" color="danger" />
      <Text variant="secondaryStrong" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    gap: SPACING.xs + 2,
    paddingBottom: SPACING.sm,
  },
});
