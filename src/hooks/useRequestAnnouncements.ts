import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useDriverRequestsQuery } from '../api/driverRequests';

/** Has the screen reader speak the new status of a request that was pending. */
export function useRequestAnnouncements(): void {
  const { t } = useTranslation();
  const driverRequests = useDriverRequestsQuery().data;
  const pendingIdsRef = useRef(new Set<string>());

  useEffect(() => {
    for (const { id, type, status } of driverRequests ?? []) {
      if (status === 'pending') {
        pendingIdsRef.current.add(id);
      } else if (pendingIdsRef.current.delete(id)) {
        AccessibilityInfo.announceForAccessibility(
          `${t(`requests.type.${type}`)}: ${t(`requests.status.${status}`)}`,
        );
      }
    }
  }, [driverRequests, t]);
}
