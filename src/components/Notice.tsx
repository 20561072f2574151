import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFontScale } from '../hooks/useFontScale';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import type { TonedIcon } from './IconTile';
import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props extends TonedIcon {
  message: string;
  title?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  icon,
  tone,
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  // The action's touch target supplies the bottom padding, until large text fills it.
  const hasPaddedAction = useFontScale() < 1.5 && action !== undefined;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert || tone === 'warning' ? message : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <LeadingIcon name={icon} color={tone} />
      <View style={[styles.body, hasPaddedAction && styles.bodyWithAction]}>
        {title !== undefined && (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'bodyStrong' : 'secondary'} color={tone}>
          {message}
        </Text>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  body: { flex: 1, alignItems: 'flex-start' },
  bodyWithAction: { marginBottom: -SPACING.md },
});
