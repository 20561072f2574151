import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  query: UseInfiniteQueryResult<unknown>;
}

/** The end of a paged list that has more pages. */
export function NextPageStatus({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [fetchNextPage] = useAction(() =>
    query.fetchNextPage({ throwOnError: true }),
  );

  if (!query.hasNextPage) return null;
  if (isOnline) {
    return (
      <Button
        label={t('common.showOlder')}
        variant="text"
        isLoading={query.isFetchingNextPage}
        onPress={fetchNextPage}
      />
    );
  }
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {t('common.olderNeedsNetwork')}
    </Text>
  );
}
