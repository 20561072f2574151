import type { ReactElement } from 'react';

import { ListCard } from '../../../components/ListCard';
import type { Duty } from '../../../domain/duty';
import { StartOdometerField } from './StartOdometerField';
import { TimeField } from './TimeField';
import { VehicleField } from './VehicleField';
import { WaypointsField } from './WaypointsField';

interface Props {
  duty: Duty;
}

export function DepartureFields({
  duty: { driver, vehicles, recentWaypoints, nowMs },
}: Props): ReactElement {
  return (
    <ListCard>
      <VehicleField vehicles={vehicles} />
      <TimeField name="departedAt" nowMs={nowMs} />
      <TimeField name="expectedReturnAt" nowMs={nowMs} />
      <StartOdometerField vehicles={vehicles} />
      <WaypointsField
        knownWaypoints={[...driver.defaultWaypoints, ...recentWaypoints]}
      />
    </ListCard>
  );
}
