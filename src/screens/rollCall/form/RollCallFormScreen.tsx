import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVehiclesQuery } from '../../../api/vehicles';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import type { Draft } from '../../../domain/draft';
import type { Duty } from '../../../domain/duty';
import type { RollCallFormValues } from '../../../domain/rollCallForm';
import { useDuty } from '../../../hooks/useDuty';
import type { MainScreenProps } from '../../../navigation/routes';
import { StepHeader } from '../components/StepHeader';
import { useDraftStep } from '../useDraftStep';
import { DepartureFields } from './DepartureFields';
import { HealthFields } from './HealthFields';
import { NoteField } from './NoteField';
import { OutOfHoursFields } from './OutOfHoursFields';
import { ReturnFields } from './ReturnFields';
import { useEntryConfirmation } from './useEntryConfirmation';
import { useRollCallForm } from './useRollCallForm';

const FIELDS_BY_KIND = {
  departure: DepartureFields,
  return: ReturnFields,
  out_of_hours: OutOfHoursFields,
};

interface RollCallFormProps {
  draft: Draft;
  duty: Duty;
  onComplete: () => void;
}

function RollCallForm({
  draft,
  duty,
  onComplete,
}: RollCallFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useRollCallForm(draft, duty);
  const confirmEntries = useEntryConfirmation(draft.kind, duty);
  const KindFields = FIELDS_BY_KIND[draft.kind];

  async function handleValidSubmit(values: RollCallFormValues): Promise<void> {
    if (await confirmEntries(values)) onComplete();
  }

  return (
    <FormProvider {...form}>
      <ScrollContent submitCount={form.formState.submitCount}>
        <KindFields duty={duty} />
        <HealthFields />
        <NoteField />
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.next')}
          onPress={form.handleSubmit(handleValidSubmit)}
        />
      </Footer>
    </FormProvider>
  );
}

export function RollCallFormScreen({
  navigation,
}: MainScreenProps<'RollCallForm'>): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftStep('details');
  const { duty } = useDuty();
  // No change event reports that another driver has moved a vehicle's odometer.
  useVehiclesQuery({ refetchOnMount: draft.kind !== 'return' });

  return (
    <Screen>
      <StepHeader
        title={t(`rollCall.title.${draft.kind}`)}
        currentStep="details"
        action="close"
      />
      {duty && (
        <RollCallForm
          key={draft.id}
          draft={draft}
          duty={duty}
          onComplete={() => navigation.navigate('DetectorPhoto')}
        />
      )}
    </Screen>
  );
}
