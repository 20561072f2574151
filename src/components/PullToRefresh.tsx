import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme/ThemeContext';

interface Props extends Omit<RefreshControlProps, 'refreshing'> {
  queries: {
    refetch: (options: { throwOnError: boolean }) => Promise<unknown>;
  }[];
}

/** For a scroll view's `refreshControl`. Android passes the scroll view in as `children`. */
export function PullToRefresh({
  queries,
  ...controlProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [handleRefresh, isRefreshing] = useAction(() =>
    Promise.all(queries.map(query => query.refetch({ throwOnError: true }))),
  );

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.accent]}
      tintColor={colors.textSecondary}
      progressBackgroundColor={colors.surface}
    />
  );
}
