import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../i18n/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorIllustration } from './illustrations/ErrorIllustration';
import { OfflineIllustration } from './illustrations/OfflineIllustration';
import { ScrollContent } from './ScrollContent';
import { Skeleton, SkeletonRows } from './Skeleton';

interface Props {
  queries: {
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  }[];
  skeleton?: ReactElement;
}

const LIST_SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={2} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

/** The offline, error or loading state of a screen whose queries have no data yet. */
export function QueryFallback({
  queries,
  skeleton = LIST_SKELETON,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failedQuery = queries.find(query => query.error);

  if (!isOnline) {
    return (
      <ScrollContent>
        <EmptyState
          illustration={<OfflineIllustration />}
          title={t('errors.offlineTitle')}
          message={t('errors.offlineMessage')}
        />
      </ScrollContent>
    );
  }
  if (!failedQuery) return skeleton;
  return (
    <ScrollContent>
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('errors.loadTitle')}
        message={getErrorMessage(t, failedQuery.error)}
      >
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          isLoading={failedQuery.isFetching}
          onPress={() => queries.forEach(query => query.refetch())}
        />
      </EmptyState>
    </ScrollContent>
  );
}
