import { useTranslation } from 'react-i18next';

import type { Duty } from '../../../domain/duty';
import type { RollCallKind, Trip } from '../../../domain/models';
import {
  calculateDistanceKm,
  isOdometerUnusual,
  parseOdometer,
} from '../../../domain/odometer';
import type { RollCallFormValues } from '../../../domain/rollCallForm';
import { needsReturnTimeConfirmation } from '../../../domain/trips';
import { findVehicle } from '../../../domain/vehicles';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that has the driver confirm entries that are valid but probably mistaken. */
export function useEntryConfirmation(
  kind: RollCallKind,
  duty: Duty,
): (values: RollCallFormValues) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDayTime, formatDistance } = useFormatters();
  const askConfirmation = useConfirmation();

  function confirmOdometer(title: string, message: string): Promise<boolean> {
    return askConfirmation({
      icon: 'counter',
      tone: 'warning',
      title,
      message,
      confirmLabel: t('form.confirmEntry'),
      cancelLabel: t('form.correctEntry'),
    });
  }

  async function confirmStartOdometer(
    vehicleId: string | null,
    odometerKm: number,
  ): Promise<boolean> {
    const lastOdometerKm =
      findVehicle(duty.vehicles, vehicleId)?.lastOdometerKm ?? null;
    if (
      lastOdometerKm === null ||
      !isOdometerUnusual(lastOdometerKm, odometerKm)
    ) {
      return true;
    }
    return confirmOdometer(
      t('form.unusualOdometerTitle', { odometer: formatDistance(odometerKm) }),
      t('form.unusualOdometerMessage', {
        lastOdometer: formatDistance(lastOdometerKm),
      }),
    );
  }

  async function confirmDistance(
    { startOdometerKm }: Trip,
    odometerKm: number,
  ): Promise<boolean> {
    if (!isOdometerUnusual(startOdometerKm, odometerKm)) return true;
    return confirmOdometer(
      t('form.longDistanceTitle', {
        distance: formatDistance(
          calculateDistanceKm(startOdometerKm, odometerKm),
        ),
      }),
      t('form.longDistanceMessage', {
        startOdometer: formatDistance(startOdometerKm),
        endOdometer: formatDistance(odometerKm),
      }),
    );
  }

  async function confirmReturnTime(
    trip: Trip,
    returnedAt: string | null,
  ): Promise<boolean> {
    if (returnedAt !== null || !needsReturnTimeConfirmation(trip, Date.now())) {
      return true;
    }
    return askConfirmation({
      icon: 'clock-alert-outline',
      tone: 'warning',
      title: t('form.lateReturnTitle'),
      message: t('form.lateReturnMessage', {
        time: formatDayTime(trip.expectedReturnAt),
      }),
      confirmLabel: t('form.lateReturnConfirm'),
      cancelLabel: t('form.correctEntry'),
    });
  }

  return async ({ odometerText, vehicleId, returnedAt }) => {
    const odometerKm = parseOdometer(odometerText).value;
    const trip = duty.onDutyTrip;
    if (odometerKm === undefined) return true;
    if (kind === 'departure') {
      return confirmStartOdometer(vehicleId, odometerKm);
    }
    if (kind !== 'return' || !trip) return true;
    return (
      (await confirmDistance(trip, odometerKm)) &&
      confirmReturnTime(trip, returnedAt)
    );
  };
}
