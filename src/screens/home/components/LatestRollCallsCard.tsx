import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { RollCallRow } from '../../../components/rollCall/RollCallRow';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { DRAFT_STEPS } from '../../../domain/draft';
import type { RollCall } from '../../../domain/models';
import { getRollCallTime, isRollCallRetained } from '../../../domain/rollCalls';
import { useFormatters } from '../../../hooks/useFormatters';
import { showTab } from '../../../navigation/navigationRef';

const STEP_ICONS = {
  details: 'clipboard-edit-outline',
  detector: 'camera-outline',
  call: 'video-outline',
} as const;

/** Takes the card's position until the driver has sent a roll call. */
function FirstRollCallGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('home.guide.title')} />
      <ListCard>
        {DRAFT_STEPS.map(step => (
          <ListRow
            key={step}
            icon={STEP_ICONS[step]}
            tone="accent"
            title={t(`home.guide.${step}.title`)}
            subtitle={t(`home.guide.${step}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}

interface Props {
  rollCalls: RollCall[];
  nowMs: number;
}

export function LatestRollCallsCard({ rollCalls, nowMs }: Props): ReactElement {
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
