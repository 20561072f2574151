import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { WaypointSheet } from '../../../components/WaypointSheet';
import { LIMITS } from '../../../domain/models';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { SPACING } from '../../../theme/metrics';
import { useFormField } from './useFormField';

interface Props {
  knownWaypoints: string[];
}

export function WaypointsField({ knownWaypoints }: Props): ReactElement {
  const { t } = useTranslation();
  const { value: waypoints, onChange } = useFormField('waypoints');
  const [sheet, openSheet] = useDisclosure();

  function handleAdd(waypoint: string): void {
    sheet.onClose();
    onChange([...waypoints, waypoint].slice(0, LIMITS.waypointMaxCount));
  }

  function handleRemove(removedIndex: number): void {
    onChange(waypoints.filter((_, index) => index !== removedIndex));
  }

  return (
    <View style={styles.field}>
      <Row isSpread>
        <Text variant="secondary" color="textSecondary">
          {t('fields.waypoints')}
        </Text>
        <Text variant="secondary" color="textSecondary" isTabular>
          {waypoints.length} / {LIMITS.waypointMaxCount}
        </Text>
      </Row>
      <Row isWrapping>
        {waypoints.map((waypoint, index) => (
          <Chip
            key={`${index}-${waypoint}`}
            variant="removable"
            label={waypoint}
            accessibilityLabel={t('waypoints.remove', { waypoint })}
            onPress={() => handleRemove(index)}
          />
        ))}
        {waypoints.length < LIMITS.waypointMaxCount && (
          <Chip
            icon="plus"
            label={t('common.add')}
            accessibilityLabel={t('waypoints.add')}
            onPress={openSheet}
          />
        )}
      </Row>
      <WaypointSheet
        {...sheet}
        title={t('waypoints.add')}
        submitLabel={t('common.add')}
        suggestions={[...new Set(knownWaypoints)].filter(
          waypoint => !waypoints.includes(waypoint),
        )}
        onSubmit={handleAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingTop: SPACING.sm + 2, paddingBottom: SPACING.sm },
});
