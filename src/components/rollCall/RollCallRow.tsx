import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollCall } from '../../domain/models';
import { isPositiveReading } from '../../domain/reading';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { RollCallBadge } from './RollCallBadge';
import { ROLL_CALL_KIND_ICONS } from './rollCallIcons';

interface Props {
  rollCall: RollCall;
  timeText: string;
  children?: ReactNode;
}

/** A roll call's summary. Pressing it opens the record. */
export function RollCallRow({
  rollCall,
  timeText,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatReadingWithUnit } = useFormatters();
  const readingText = formatReadingWithUnit(rollCall.readingMgL);

  const subtitle = (
    <>
      {`${timeText} · `}
      {isPositiveReading(rollCall.readingMgL) ? (
        <Text variant="secondaryStrong" color="danger">
          {readingText}
        </Text>
      ) : (
        readingText
      )}
      {rollCall.distanceKm !== null &&
        ` · ${formatDistance(rollCall.distanceKm)}`}
    </>
  );

  return (
    <ListRow
      icon={ROLL_CALL_KIND_ICONS[rollCall.kind]}
      tone="accent"
      title={t(`rollCall.kind.${rollCall.kind}`)}
      subtitle={subtitle}
      value={<RollCallBadge rollCall={rollCall} />}
      onPress={() =>
        navigation.navigate('RollCallDetail', { rollCallId: rollCall.id })
      }
    >
      {children}
    </ListRow>
  );
}
