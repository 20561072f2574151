import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDailyDistancesQuery } from '../../../api/trips';
import { NextPageStatus } from '../../../components/NextPageStatus';
import { Notice } from '../../../components/Notice';
import { PullToRefresh } from '../../../components/PullToRefresh';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  buildHistoryItems,
  getTotalDistanceKm,
  type HistoryItem,
} from '../../../domain/history';
import type { Company } from '../../../domain/models';
import type { SentRollCall } from '../../../domain/rollCalls';
import { getCompanyDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { HistoryRow } from './HistoryRow';
import { MonthCard } from './MonthCard';

interface Props {
  company: Company;
  selectedMonth: string | null;
  rollCalls: SentRollCall[];
  historyQuery: UseInfiniteQueryResult<unknown>;
  nowMs: number;
}

export function HistoryList({
  company,
  selectedMonth,
  rollCalls,
  historyQuery,
  nowMs,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatLongDate, formatMonth } = useFormatters();
  const distancesQuery = useDailyDistancesQuery(company);
  const items = useMemo(() => buildHistoryItems(rollCalls), [rollCalls]);
  const today = getCompanyDate(company, nowMs);
  const isSelectedMonthEmpty =
    selectedMonth !== null && !rollCalls[0]?.date.startsWith(selectedMonth);

  function renderDayHeader(date: string): ReactElement {
    const distanceKm = getTotalDistanceKm(distancesQuery.data ?? [], date);
    return (
      <SectionHeader
        title={date === today ? t('time.today') : formatLongDate(date)}
        summary={distanceKm > 0 ? formatDistance(distanceKm) : undefined}
      />
    );
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'rollCall') {
      return (
        <HistoryRow
          rollCall={item.rollCall}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
        />
      );
    }
    return (
      <View style={styles.header}>
        {item.type === 'day' ? (
          renderDayHeader(item.date)
        ) : (
          <MonthCard
            month={item.month}
            today={today}
            dailyDistances={distancesQuery.data}
          />
        )}
      </View>
    );
  }

  function handleEndReached(): void {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) {
      void historyQuery.fetchNextPage();
    }
  }

  const emptyMonthNotice = isSelectedMonthEmpty ? (
    <View style={styles.header}>
      <Notice
        icon="information-outline"
        tone="accent"
        message={t('history.emptyMonth', { month: formatMonth(selectedMonth) })}
      />
    </View>
  ) : null;

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // Otherwise a new record is inserted above the viewport, where the driver does not see it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={
        <PullToRefresh queries={[historyQuery, distancesQuery]} />
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={emptyMonthNotice}
      ListFooterComponent={<NextPageStatus query={historyQuery} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  header: { paddingBottom: SPACING.md },
});
