import { useEffect } from 'react';

import { useDriverQuery, useUpdateDriverMutation } from '../api/driver';
import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';

/** Saves the app's language to the driver's account, also when it was chosen offline or before sign-in. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: driver, dataUpdatedAt } = useDriverQuery();
  const savedLanguage = driver?.locale;
  const { mutate: updateDriver } = useUpdateDriverMutation();

  // dataUpdatedAt repeats a failed update after the next refetch.
  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) {
      updateDriver({ locale: language });
    }
  }, [isOnline, savedLanguage, language, updateDriver, dataUpdatedAt]);
}
