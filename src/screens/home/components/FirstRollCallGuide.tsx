import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { DRAFT_STEPS } from '../../../domain/draft';

const STEP_ICONS = {
  details: 'clipboard-edit-outline',
  detector: 'camera-outline',
  call: 'video-outline',
} as const;

/** Replaces RecentRollCallsCard until the driver has sent a roll call. */
export function FirstRollCallGuide(): ReactElement {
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
