import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { RollCall } from '../../../domain/models';
import type { FinalOutcome } from '../../../domain/rollCalls';
import { showTab } from '../../../navigation/navigationRef';
import type { MainScreenProps } from '../../../navigation/routes';
import { useRepeatRollCall } from './useRepeatRollCall';

interface Props {
  rollCall: RollCall;
  outcome: FinalOutcome;
}

function showHome(): void {
  showTab('Home');
}

export function ResultActions({ rollCall, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<'Call'>['navigation']>();
  const repeatRollCall = useRepeatRollCall(rollCall);

  switch (outcome) {
    case 'approved':
      return <Button label={t('common.done')} onPress={showHome} />;
    case 'rejected':
      return <Button label={t('common.backToHome')} onPress={showHome} />;
    case 'redo':
      return (
        <>
          <Button
            label={t('result.redoAction')}
            icon="camera-retake-outline"
            onPress={repeatRollCall}
          />
          <Button
            label={t('common.backToHome')}
            variant="secondary"
            onPress={showHome}
          />
        </>
      );
    case 'cancelled':
    case 'queue_timeout':
    case 'verdict_timeout':
      return (
        <>
          <Button
            label={t('result.tryAgain')}
            icon="refresh"
            onPress={repeatRollCall}
          />
          {outcome === 'queue_timeout' && (
            <Button
              label={t('requests.newOutOfHours')}
              icon="weather-night"
              variant="secondary"
              onPress={() => navigation.replace('OutOfHoursRequest')}
            />
          )}
          <Button
            label={t('common.backToHome')}
            variant="text"
            onPress={showHome}
          />
        </>
      );
  }
}
