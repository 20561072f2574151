import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { RollCallRow } from '../../../components/rollCall/RollCallRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { RollCall } from '../../../domain/models';
import { getRollCallTime, isRollCallRetained } from '../../../domain/rollCalls';
import { useFormatters } from '../../../hooks/useFormatters';
import { showTab } from '../../../navigation/navigationRef';
import { FirstRollCallGuide } from './FirstRollCallGuide';

interface Props {
  rollCalls: RollCall[];
  nowMs: number;
}

export function RecentRollCallsCard({ rollCalls, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatShortDayTime } = useFormatters();
  const retainedRollCalls = rollCalls.filter(rollCall =>
    isRollCallRetained(rollCall, nowMs),
  );

  if (retainedRollCalls.length === 0) return <FirstRollCallGuide />;
  return (
    <ListCard>
      <Row isSpread>
        <Text role="heading" variant="bodyStrong">
          {t('home.recent')}
        </Text>
        <TextButton
          label={t('home.seeAll')}
          onPress={() => showTab('History')}
        />
      </Row>
      {retainedRollCalls.map(rollCall => (
        <RollCallRow
          key={rollCall.id}
          rollCall={rollCall}
          timeText={formatShortDayTime(getRollCallTime(rollCall))}
        />
      ))}
    </ListCard>
  );
}
