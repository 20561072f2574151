import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { RollCallRow } from '../../../components/rollCall/RollCallRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { getRollCallTime, type SentRollCall } from '../../../domain/rollCalls';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface Props {
  rollCall: SentRollCall;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One slice of a day's card. Each roll call is its own list item, so the list can recycle it. */
export function HistoryRow({
  rollCall,
  isFirstOfDay,
  isLastOfDay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();

  return (
    <View
      style={[
        styles.row,
        isFirstOfDay && styles.firstRow,
        isLastOfDay && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirstOfDay && <Divider />}
      <RollCallRow
        rollCall={rollCall}
        timeText={formatTime(getRollCallTime(rollCall))}
      >
        {rollCall.managerConfirmedAt !== null && (
          <Row gap="xs">
            <Icon name="check-decagram" size={16} color="accent" />
            <Text variant="captionStrong" color="accent">
              {t('history.confirmed')}
            </Text>
          </Row>
        )}
      </RollCallRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  firstRow: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
