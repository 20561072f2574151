import type { ReactElement } from 'react';

import { useRecentRollCallsQuery } from '../../api/rollCallLists';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabBarInset } from '../../components/TabBarInset';
import { useDuty } from '../../hooks/useDuty';
import { GreetingHeader } from './components/GreetingHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { OpenRequestsCard } from './components/OpenRequestsCard';
import { RecentRollCallsCard } from './components/RecentRollCallsCard';
import { RollCallAction } from './components/RollCallAction';
import { ShortcutsCard } from './components/ShortcutsCard';
import { StatusCard } from './components/StatusCard';
import { useOutOfHoursAutoOpen } from './useOutOfHoursAutoOpen';

export function HomeScreen(): ReactElement {
  const { duty, queries } = useDuty();
  const recentQuery = useRecentRollCallsQuery();
  useOutOfHoursAutoOpen(duty);

  if (!duty) {
    return (
      <Screen>
        <QueryFallback queries={queries} skeleton={<HomeSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollContent
        refreshControl={<PullToRefresh queries={[...queries, recentQuery]} />}
      >
        <GreetingHeader name={duty.driver.displayName} nowMs={duty.nowMs} />
        <StatusCard duty={duty} />
        <RollCallAction duty={duty} />
        <OpenRequestsCard duty={duty} />
        <ShortcutsCard isOnDuty={duty.onDutyTrip !== null} />
        {recentQuery.data && (
          <RecentRollCallsCard
            rollCalls={recentQuery.data}
            nowMs={duty.nowMs}
          />
        )}
        <TabBarInset />
      </ScrollContent>
    </Screen>
  );
}
