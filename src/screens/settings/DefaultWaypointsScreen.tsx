import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateDriverMutation } from '../../api/driver';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { WaypointsIllustration } from '../../components/illustrations/WaypointsIllustration';
import { ListCard } from '../../components/ListCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { WaypointSheet } from '../../components/WaypointSheet';
import type { Duty } from '../../domain/duty';
import { LIMITS } from '../../domain/models';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDuty } from '../../hooks/useDuty';
import { WaypointRow } from './components/WaypointRow';

function DefaultWaypointsEditor({ duty }: { duty: Duty }): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateDriverMutation();
  const [addSheet, openAddSheet] = useDisclosure();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const waypoints = duty.driver.defaultWaypoints;
  const isFull = waypoints.length >= LIMITS.waypointMaxCount;

  // A sheet closes only after a successful save, so a failure loses no typed text.
  const [saveWaypoints, isSaving] = useAction(
    async (defaultWaypoints: string[]) => {
      await updateMutation.mutateAsync({ defaultWaypoints });
      addSheet.onClose();
      setEditedIndex(null);
    },
  );

  return (
    <>
      <ScrollContent>
        {waypoints.length === 0 ? (
          <EmptyState
            illustration={<WaypointsIllustration />}
            title={t('waypoints.emptyTitle')}
            message={t('waypoints.emptyMessage')}
          />
        ) : (
          <>
            <SectionHeader
              title={t('waypoints.defaultsMessage')}
              summary={`${waypoints.length} / ${LIMITS.waypointMaxCount}`}
            />
            <ListCard>
              {waypoints.map((waypoint, rowIndex) => (
                <WaypointRow
                  key={`${rowIndex}-${waypoint}`}
                  waypoint={waypoint}
                  onEdit={() => setEditedIndex(rowIndex)}
                  onRemove={() =>
                    saveWaypoints(
                      waypoints.filter((_, index) => index !== rowIndex),
                    )
                  }
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollContent>
      <Footer hint={isFull ? t('waypoints.limitReached') : null}>
        <Button
          label={t('waypoints.add')}
          icon="plus"
          isDisabled={isFull}
          isLoading={isSaving}
          onPress={openAddSheet}
        />
      </Footer>
      <WaypointSheet
        {...addSheet}
        title={t('waypoints.add')}
        submitLabel={t('common.add')}
        suggestions={duty.recentWaypoints.filter(
          waypoint => !waypoints.includes(waypoint),
        )}
        isSaving={isSaving}
        onSubmit={waypoint => saveWaypoints([...waypoints, waypoint])}
      />
      <WaypointSheet
        isOpen={editedIndex !== null}
        onClose={() => setEditedIndex(null)}
        title={t('waypoints.editTitle')}
        submitLabel={t('common.save')}
        initialWaypoint={waypoints[editedIndex ?? 0]}
        suggestions={[]}
        isSaving={isSaving}
        onSubmit={editedWaypoint =>
          saveWaypoints(
            waypoints.map((waypoint, index) =>
              index === editedIndex ? editedWaypoint : waypoint,
            ),
          )
        }
      />
    </>
  );
}

export function DefaultWaypointsScreen(): ReactElement {
  const { t } = useTranslation();
  const { duty, queries } = useDuty();

  return (
    <Screen>
      <ScreenHeader title={t('waypoints.defaultsTitle')} />
      {duty ? (
        <DefaultWaypointsEditor duty={duty} />
      ) : (
        <QueryFallback queries={queries} />
      )}
    </Screen>
  );
}
