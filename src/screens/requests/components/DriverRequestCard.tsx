import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWithdrawDriverRequestMutation } from '../../../api/driverRequests';
import { LeadingIcon } from '../../../components/LeadingIcon';
import { ListCard } from '../../../components/ListCard';
import { DriverRequestRow } from '../../../components/requests/DriverRequestRow';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { DriverRequest } from '../../../domain/models';
import { useAction } from '../../../hooks/useAction';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/metrics';

interface Props {
  driverRequest: DriverRequest;
}

function WithdrawButton({ driverRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const withdrawMutation = useWithdrawDriverRequestMutation();
  const [withdrawRequest, isWithdrawing] = useAction(() =>
    withdrawMutation.mutateAsync(driverRequest.id),
  );

  async function handlePress(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'undo-variant',
      tone: 'danger',
      title: t('requests.withdrawTitle'),
      message: t('requests.withdrawMessage'),
      confirmLabel: t('requests.withdraw'),
    });
    if (isConfirmed) withdrawRequest();
  }

  return (
    <TextButton
      label={t('requests.withdraw')}
      isDisabled={isWithdrawing}
      onPress={handlePress}
    />
  );
}

export function DriverRequestCard({ driverRequest }: Props): ReactElement {
  const { formatDayTime } = useFormatters();
  const { status, reason, response, respondedBy, respondedAt } = driverRequest;

  return (
    <ListCard>
      <DriverRequestRow driverRequest={driverRequest} />
      <Row gap="md" isSpread isWrapping>
        <Text variant="secondary" color="textSecondary" style={styles.reason}>
          {reason}
        </Text>
        {status === 'pending' && (
          <WithdrawButton driverRequest={driverRequest} />
        )}
      </Row>
      {respondedAt && (
        <View style={styles.response}>
          <LeadingIcon name="message-text-outline" color="accent" />
          <View style={styles.responseText}>
            {response ? (
              <Text variant="secondaryStrong">{response}</Text>
            ) : null}
            <Text
              variant="secondary"
              color="textSecondary"
            >{`${respondedBy} · ${formatDayTime(respondedAt)}`}</Text>
          </View>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  reason: { paddingVertical: SPACING.md },
  response: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  responseText: { flex: 1 },
});
