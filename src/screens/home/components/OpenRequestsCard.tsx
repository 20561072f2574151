import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { DriverRequestRow } from '../../../components/requests/DriverRequestRow';
import {
  getRequestedRollCallKind,
  isDriverRequestOpen,
} from '../../../domain/driverRequests';
import {
  type Duty,
  findStartableDriverRequest,
  getResumableDraft,
} from '../../../domain/duty';
import { useOpenRollCall } from '../../../hooks/useOpenRollCall';
import { showTab } from '../../../navigation/navigationRef';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';

interface Props {
  duty: Duty;
}

export function OpenRequestsCard({ duty }: Props): ReactElement | null {
  const { t } = useTranslation();
  const openRollCall = useOpenRollCall();
  const isInCall = useAppSelector(state => state.call.rollCallId !== null);
  const draftKind = useAppSelector(
    state => getResumableDraft(state.draft, duty)?.kind,
  );

  const openRequests = duty.driverRequests.filter(driverRequest =>
    isDriverRequestOpen(driverRequest, duty.nowMs),
  );
  const startableRequest = isInCall
    ? undefined
    : findStartableDriverRequest(duty);

  if (openRequests.length === 0) return null;
  return (
    <ListCard>
      {openRequests.map(driverRequest => {
        const kind = getRequestedRollCallKind(driverRequest);
        return (
          <View key={driverRequest.id}>
            <DriverRequestRow
              driverRequest={driverRequest}
              onPress={() => showTab('Requests')}
            />
            {driverRequest === startableRequest && kind !== draftKind && (
              <Button
                label={t('home.startRollCall')}
                icon="video-check"
                onPress={() => openRollCall(kind, duty)}
                style={styles.button}
              />
            )}
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.lg },
});
