import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { PlateNumber } from '../../../components/PlateNumber';
import type { Duty } from '../../../domain/duty';
import { VehicleField } from './VehicleField';

interface Props {
  duty: Duty;
}

export function OutOfHoursFields({
  duty: { onDutyTrip, vehicles },
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {onDutyTrip ? (
        <DetailRow label={t('fields.vehicle')}>
          <PlateNumber plateNumber={onDutyTrip.plateNumber} />
        </DetailRow>
      ) : (
        <VehicleField vehicles={vehicles} />
      )}
    </ListCard>
  );
}
