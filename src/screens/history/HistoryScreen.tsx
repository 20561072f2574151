import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverQuery } from '../../api/driver';
import { useHistoryQuery } from '../../api/rollCallLists';
import { EmptyState } from '../../components/EmptyState';
import { EmptyHistoryIllustration } from '../../components/illustrations/EmptyHistoryIllustration';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabHeader } from '../../components/TabHeader';
import { isRollCallRetained } from '../../domain/rollCalls';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { HistoryList } from './components/HistoryList';
import { HistorySkeleton } from './components/HistorySkeleton';
import { MonthPicker } from './components/MonthPicker';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const nowMs = useNow();
  const [month, setMonth] = useState<string | null>(null);
  const driverQuery = useDriverQuery();
  const historyQuery = useHistoryQuery({ month, isVisible: useIsFocused() });

  const company = driverQuery.data?.company;
  const rollCalls = useMemo(
    () =>
      historyQuery.data?.filter(rollCall =>
        isRollCallRetained(rollCall, nowMs),
      ),
    [historyQuery.data, nowMs],
  );
  const hasNoRecords = month === null && rollCalls?.length === 0;

  function renderContent(): ReactElement {
    if (!company || !rollCalls) {
      return (
        <QueryFallback
          queries={[driverQuery, historyQuery]}
          skeleton={<HistorySkeleton />}
        />
      );
    }
    if (rollCalls.length === 0) {
      return (
        <ScrollContent
          refreshControl={<PullToRefresh queries={[historyQuery]} />}
        >
          <EmptyState
            illustration={<EmptyHistoryIllustration />}
            title={t(month ? 'history.emptyMonthTitle' : 'history.emptyTitle')}
            message={
              month
                ? t('history.emptyMonth', { month: formatMonth(month) })
                : t('history.emptyMessage')
            }
          />
        </ScrollContent>
      );
    }
    return (
      <HistoryList
        key={month}
        company={company}
        selectedMonth={month}
        rollCalls={rollCalls}
        historyQuery={historyQuery}
        nowMs={nowMs}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.History')}>
        {company && !hasNoRecords && (
          <MonthPicker
            company={company}
            nowMs={nowMs}
            month={month}
            onChange={setMonth}
          />
        )}
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}
