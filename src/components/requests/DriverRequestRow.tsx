import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverRequest } from '../../domain/models';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../Badge';
import type { TonedIcon } from '../IconTile';
import { ListRow } from '../ListRow';

export const DRIVER_REQUEST_TYPE_ICONS: Record<
  DriverRequest['type'],
  TonedIcon
> = {
  return_change: { icon: 'clock-edit-outline', tone: 'success' },
  out_of_hours: { icon: 'weather-night', tone: 'warning' },
};

const STATUS_ICONS: Record<DriverRequest['status'], TonedIcon> = {
  pending: { icon: 'timer-sand', tone: 'warning' },
  accepted: { icon: 'check-bold', tone: 'success' },
  declined: { icon: 'close-thick', tone: 'danger' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  expired: { icon: 'timer-off-outline', tone: 'neutral' },
};

interface Props {
  driverRequest: DriverRequest;
  onPress?: () => void;
}

export function DriverRequestRow({
  driverRequest,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime, formatTimeChange } = useFormatters();
  const { type, kind, status, previousTime, requestedTime } = driverRequest;
  const timeText = previousTime
    ? formatTimeChange(previousTime, requestedTime)
    : formatDayTime(requestedTime);

  return (
    <ListRow
      {...DRIVER_REQUEST_TYPE_ICONS[type]}
      title={t(`requests.type.${type}`)}
      subtitle={kind ? `${t(`requests.kind.${kind}`)} · ${timeText}` : timeText}
      value={
        <Badge
          label={t(`requests.status.${status}`)}
          {...STATUS_ICONS[status]}
        />
      }
      onPress={onPress}
    />
  );
}
