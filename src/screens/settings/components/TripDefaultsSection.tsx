import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateDriverMutation } from '../../../api/driver';
import { useVehiclesQuery } from '../../../api/vehicles';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PlateNumber } from '../../../components/PlateNumber';
import { SectionHeader } from '../../../components/SectionHeader';
import { VehiclePicker } from '../../../components/VehiclePicker';
import type { Driver, Vehicle } from '../../../domain/models';
import { findVehicle } from '../../../domain/vehicles';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';

interface Props {
  driver: Driver;
}

function DefaultVehicleRow({
  driver,
  vehicles,
}: Props & { vehicles: Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateDriverMutation();
  const [saveDefaultVehicle, isSaving] = useAction(
    (defaultVehicleId: string | null) =>
      updateMutation.mutateAsync({ defaultVehicleId }),
  );
  const vehicle = findVehicle(vehicles, driver.defaultVehicleId);

  function renderValue(): ReactNode {
    if (isSaving) return t('common.saving');
    return vehicle ? (
      <PlateNumber plateNumber={vehicle.plateNumber} />
    ) : (
      t('settings.notSet')
    );
  }

  return (
    <VehiclePicker
      vehicles={vehicles}
      vehicleId={vehicle?.id ?? null}
      emptyOptionLabel={t('settings.noDefaultVehicle')}
      onChange={saveDefaultVehicle}
      renderTrigger={openPicker => (
        <ListRow
          icon="van-utility"
          tone="accent"
          title={t('fields.vehicle')}
          value={renderValue()}
          hasChevron
          onPress={openPicker}
        />
      )}
    />
  );
}

export function TripDefaultsSection({ driver }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useNavigation();
  const vehicles = useVehiclesQuery().data;
  const hasWaypoints = driver.defaultWaypoints.length > 0;

  return (
    <>
      <SectionHeader title={t('settings.tripDefaults')} />
      <ListCard>
        {vehicles && <DefaultVehicleRow driver={driver} vehicles={vehicles} />}
        <ListRow
          icon="map-marker-path"
          tone="accent"
          title={t('fields.waypoints')}
          subtitle={
            hasWaypoints ? formatList(driver.defaultWaypoints) : undefined
          }
          value={hasWaypoints ? undefined : t('settings.notSet')}
          hasChevron
          onPress={() => navigation.navigate('DefaultWaypoints')}
        />
      </ListCard>
    </>
  );
}
