import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverRequestsQuery } from '../../../api/driverRequests';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showTab } from '../../../navigation/navigationRef';
import type { DriverRequestForm } from '../useDriverRequestForm';
import { ReasonField } from './ReasonField';

interface Props {
  form: DriverRequestForm;
  reasonPresets: string[];
  /** Explains what happens after sending. */
  notice: string;
  /** The fields above the reason. */
  children: ReactNode;
}

export function DriverRequestFormLayout({
  form,
  reasonPresets,
  notice,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasPendingRequest = useDriverRequestsQuery().data?.some(
    ({ type, status }) => type === form.type && status === 'pending',
  );

  return (
    <>
      <ScrollContent submitCount={form.submitCount}>
        {hasPendingRequest && !form.isSubmitting && (
          <Notice
            icon="timer-sand"
            tone="warning"
            message={t('requests.alreadyPending')}
            action={{
              label: t('requests.view'),
              onPress: () => showTab('Requests'),
            }}
          />
        )}
        {children}
        <ReasonField
          reason={form.values.reason}
          presets={reasonPresets}
          error={form.errors.reason?.message}
          onChange={reason => form.setValue('reason', reason)}
        />
        <Notice icon="information-outline" tone="accent" message={notice} />
      </ScrollContent>
      <Footer hint={isOnline ? null : t('common.needsNetwork')}>
        <Button
          label={t('requests.send')}
          isDisabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Footer>
    </>
  );
}
