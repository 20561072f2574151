import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { SECOND_MS } from '../../../domain/time';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { formatStopwatch } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { useSignInCodeRequest } from '../useSignInCodeRequest';

interface Props {
  onSent: () => void;
}

export function ResendButton({ onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { email, signInCodeRequest } = useAppSelector(state => state.account);
  const requestSignInCode = useSignInCodeRequest();
  const remainingMs = (signInCodeRequest?.resendAtMs ?? 0) - useNow(SECOND_MS);

  const [resendCode, isSending] = useAction(async () => {
    await requestSignInCode(email);
    Toast.show({ type: 'success', text1: t('auth.codeSent') });
    onSent();
  });

  if (remainingMs <= 0) {
    return (
      <TextButton
        label={t('auth.resend')}
        isDisabled={isSending}
        onPress={resendCode}
      />
    );
  }
  return (
    <Text variant="secondary" color="textSecondary" isTabular>
      {t('auth.resendIn', { time: formatStopwatch(remainingMs) })}
    </Text>
  );
}
