import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { SPACING } from '../../../theme/metrics';

interface Props {
  waypoint: string;
  onEdit: () => void;
  onRemove: () => void;
}

export function WaypointRow({
  waypoint,
  onEdit,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();

  async function handleRemove(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('waypoints.removeTitle'),
      message: waypoint,
      confirmLabel: t('waypoints.removeConfirm'),
    });
    if (isConfirmed) onRemove();
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="pencil-outline"
        color="textSecondary"
        label={t('waypoints.edit', { waypoint })}
        onPress={onEdit}
      />
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('waypoints.remove', { waypoint })}
        onPress={handleRemove}
      />
    </View>
  );

  return (
    <ListRow
      icon="map-marker-outline"
      tone="accent"
      title={waypoint}
      accessory={actions}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
