import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverRequestsQuery } from '../../api/driverRequests';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EmptyRequestsIllustration } from '../../components/illustrations/EmptyRequestsIllustration';
import { NextPageStatus } from '../../components/NextPageStatus';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { TabBarInset } from '../../components/TabBarInset';
import { TabHeader } from '../../components/TabHeader';
import { isDriverRequestOpen } from '../../domain/driverRequests';
import type { Duty } from '../../domain/duty';
import type { DriverRequest } from '../../domain/models';
import { useDuty } from '../../hooks/useDuty';
import { DriverRequestCard } from './components/DriverRequestCard';

interface SectionProps {
  title: string;
  driverRequests: DriverRequest[];
}

function Section({ title, driverRequests }: SectionProps): ReactElement | null {
  if (driverRequests.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {driverRequests.map(driverRequest => (
        <DriverRequestCard
          key={driverRequest.id}
          driverRequest={driverRequest}
        />
      ))}
    </>
  );
}

function RequestList({
  duty: { driverRequests, onDutyTrip, nowMs },
}: {
  duty: Duty;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driverRequestsQuery = useDriverRequestsQuery();

  return (
    <ScrollContent
      refreshControl={<PullToRefresh queries={[driverRequestsQuery]} />}
    >
      {onDutyTrip && (
        <Button
          label={t('requests.newReturnChange')}
          icon="clock-edit-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ReturnChange')}
        />
      )}
      <Button
        label={t('requests.newOutOfHours')}
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('OutOfHoursRequest')}
      />
      {driverRequests.length === 0 && (
        <EmptyState
          illustration={<EmptyRequestsIllustration />}
          title={t('requests.emptyTitle')}
          message={t('requests.emptyMessage')}
        />
      )}
      <Section
        title={t('requests.open')}
        driverRequests={driverRequests.filter(request =>
          isDriverRequestOpen(request, nowMs),
        )}
      />
      <Section
        title={t('requests.earlier')}
        driverRequests={driverRequests.filter(
          request => !isDriverRequestOpen(request, nowMs),
        )}
      />
      <NextPageStatus query={driverRequestsQuery} />
      <TabBarInset />
    </ScrollContent>
  );
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { duty, queries } = useDuty();

  return (
    <Screen>
      <TabHeader title={t('tabs.Requests')} />
      {duty ? <RequestList duty={duty} /> : <QueryFallback queries={queries} />}
    </Screen>
  );
}
