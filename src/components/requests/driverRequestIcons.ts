import type { DriverRequest } from '../../domain/models';
import type { TonedIcon } from '../IconTile';

export const DRIVER_REQUEST_TYPE_ICONS: Record<
  DriverRequest['type'],
  TonedIcon
> = {
  return_change: { icon: 'clock-edit-outline', tone: 'success' },
  out_of_hours: { icon: 'weather-night', tone: 'warning' },
};

export const DRIVER_REQUEST_STATUS_ICONS: Record<
  DriverRequest['status'],
  TonedIcon
> = {
  pending: { icon: 'timer-sand', tone: 'warning' },
  accepted: { icon: 'check-bold', tone: 'success' },
  declined: { icon: 'close-thick', tone: 'danger' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  expired: { icon: 'timer-off-outline', tone: 'neutral' },
};
