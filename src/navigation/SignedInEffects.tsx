import { useTranslation } from 'react-i18next';

import { useHistoryPrefetch } from '../api/rollCallLists';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCallTracking } from '../hooks/useCallTracking';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useReminderPresses } from '../hooks/useReminderPresses';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import { useRequestAnnouncements } from '../hooks/useRequestAnnouncements';

/** Runs the hooks that apply whichever screen is showing. */
export function SignedInEffects(): null {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? null : t('common.offlineBanner'));
  useCallTracking();
  useHistoryPrefetch();
  useLanguageSync();
  useReminderSchedule();
  useReminderPresses();
  useRequestAnnouncements();
  return null;
}
