import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverRequest } from '../../domain/models';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import {
  DRIVER_REQUEST_STATUS_ICONS,
  DRIVER_REQUEST_TYPE_ICONS,
} from './driverRequestIcons';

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
          {...DRIVER_REQUEST_STATUS_ICONS[status]}
        />
      }
      onPress={onPress}
    />
  );
}
