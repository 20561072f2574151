import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../components/FieldError';
import { PlateNumber } from '../../../components/PlateNumber';
import { VehiclePicker } from '../../../components/VehiclePicker';
import type { Vehicle } from '../../../domain/models';
import { findVehicle } from '../../../domain/vehicles';
import { PickerRow } from './PickerRow';
import { useFormField } from './useFormField';

interface Props {
  vehicles: Vehicle[];
}

export function VehicleField({ vehicles }: Props): ReactElement {
  const { t } = useTranslation();
  const { value: vehicleId, error, onChange } = useFormField('vehicleId');
  const vehicle = findVehicle(vehicles, vehicleId);

  return (
    <>
      <VehiclePicker
        vehicles={vehicles}
        vehicleId={vehicleId}
        onChange={onChange}
        renderTrigger={openPicker => (
          <PickerRow
            label={t('fields.vehicle')}
            valueColor={error ? 'danger' : 'accent'}
            onPress={openPicker}
          >
            {vehicle ? (
              <PlateNumber plateNumber={vehicle.plateNumber} />
            ) : (
              t('form.chooseVehicle')
            )}
          </PickerRow>
        )}
      />
      <FieldError message={error} />
    </>
  );
}
