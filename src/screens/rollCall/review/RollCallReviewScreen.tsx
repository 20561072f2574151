import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Notice } from '../../../components/Notice';
import { EntriesCard } from '../../../components/rollCall/EntriesCard';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { toRollCallDraft } from '../../../domain/draft';
import type { Duty } from '../../../domain/duty';
import type { RollCall, RollCallDraft } from '../../../domain/models';
import { calculateDistanceKm } from '../../../domain/odometer';
import { findVehicle } from '../../../domain/vehicles';
import { useDuty } from '../../../hooks/useDuty';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  CALL_PERMISSIONS,
  usePermissions,
} from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/routes';
import { StepHeader } from '../components/StepHeader';
import { useDiscardPhoto } from '../useDiscardPhoto';
import { useDraftStep } from '../useDraftStep';
import { DetectorCard } from './DetectorCard';
import { PermissionNotice } from './PermissionNotice';
import { useSendRollCall } from './useSendRollCall';

/** Returns the values that the server will add to the driver's entries. */
function getDerivedEntries(
  entries: RollCallDraft,
  { onDutyTrip, vehicles }: Duty,
): Partial<RollCall> {
  if (entries.kind !== 'return') {
    return {
      plateNumber:
        onDutyTrip?.plateNumber ??
        findVehicle(vehicles, entries.vehicleId)?.plateNumber,
    };
  }
  return {
    plateNumber: onDutyTrip?.plateNumber,
    distanceKm:
      onDutyTrip &&
      calculateDistanceKm(onDutyTrip.startOdometerKm, entries.endOdometerKm),
  };
}

export function RollCallReviewScreen({
  navigation,
}: MainScreenProps<'RollCallReview'>): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftStep('call');
  const discardPhoto = useDiscardPhoto(draft);
  const { duty } = useDuty();
  const isOnline = useIsOnline();
  const permissions = usePermissions(CALL_PERMISSIONS);
  const [sendRollCall, isSending] = useSendRollCall(
    draft,
    permissions.requestPermissions,
  );
  const entries = toRollCallDraft(draft);

  function handleRetake(): void {
    discardPhoto();
    navigation.goBack();
  }

  function getDisabledReason(): string | null {
    if (!draft.photo) return t('detector.missing.photo');
    if (permissions.state === 'denied') return t('review.needsPermission');
    return isOnline ? null : t('common.needsNetwork');
  }
  const disabledReason = getDisabledReason();

  return (
    <Screen>
      <StepHeader
        title={t(`rollCall.title.${draft.kind}`)}
        currentStep="call"
      />
      <ScrollContent>
        {permissions.state === 'denied' && (
          <PermissionNotice
            missingNames={permissions.missingNames}
            onOpenSettings={permissions.resolveDenial}
          />
        )}
        {draft.photo ? (
          <DetectorCard
            photo={draft.photo}
            readingMgL={entries?.readingMgL ?? null}
            onRetake={handleRetake}
          />
        ) : (
          <Notice
            icon="image-off-outline"
            tone="danger"
            message={t('review.photoMissing')}
            action={{ label: t('detector.retake'), onPress: handleRetake }}
          />
        )}
        {entries && duty && (
          <EntriesCard
            entries={{ ...entries, ...getDerivedEntries(entries, duty) }}
          />
        )}
        <Notice
          icon="video-outline"
          tone="accent"
          message={t('review.notice')}
        />
      </ScrollContent>
      <Footer hint={disabledReason}>
        <Button
          label={t('review.send')}
          icon="send"
          isDisabled={disabledReason !== null}
          isLoading={isSending}
          onPress={sendRollCall}
        />
      </Footer>
    </Screen>
  );
}
