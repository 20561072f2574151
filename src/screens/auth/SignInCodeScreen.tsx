import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Footer } from '../../components/Footer';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { LIMITS } from '../../domain/models';
import { useAction } from '../../hooks/useAction';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { AuthScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { ResendButton } from './components/ResendButton';
import { SignInCodeField } from './components/SignInCodeField';
import { getRefusalMessage } from './getRefusalMessage';

export function SignInCodeScreen({
  navigation,
}: AuthScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { authService } = useServices();
  const { company, email } = useAppSelector(state => state.account);
  const isCompactHeight = useIsCompactHeight();
  const [signInCode, setSignInCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const [submitCode, isSubmitting] = useAction(
    async (submittedCode: string) => {
      try {
        await authService.signIn({
          companyCode: company?.code ?? '',
          email,
          signInCode: submittedCode,
        });
      } catch (error) {
        setErrorMessage(getRefusalMessage(error));
        setSignInCode('');
      }
    },
  );

  function handleCodeChange(nextCode: string): void {
    setSignInCode(nextCode);
    setErrorMessage(undefined);
    if (
      nextCode.length === LIMITS.signInCodeLength &&
      nextCode !== signInCode
    ) {
      submitCode(nextCode);
    }
  }

  function showSignIn(): void {
    navigation.popTo('SignIn');
  }

  const isIncomplete = signInCode.length < LIMITS.signInCodeLength;

  return (
    <Screen>
      <ScreenHeader onActionPress={showSignIn} />
      <ScrollContent>
        {!isCompactHeight && (
          <IconTile icon="email-check-outline" tone="accent" size={60} />
        )}
        <Text role="heading" variant="title">
          {t('auth.codeTitle')}
        </Text>
        <View>
          <Text variant="bodyStrong">{email}</Text>
          <Text color="textSecondary">{t('auth.codeMessage')}</Text>
        </View>
        <SignInCodeField
          signInCode={signInCode}
          hasError={errorMessage !== undefined}
          onChange={handleCodeChange}
        />
        <View>
          <FieldError message={errorMessage} />
          <Row isSpread isWrapping>
            <ResendButton onSent={() => handleCodeChange('')} />
            <TextButton label={t('auth.changeEmail')} onPress={showSignIn} />
          </Row>
        </View>
      </ScrollContent>
      <Footer isTransparent>
        <Button
          label={t('auth.signIn')}
          isDisabled={isIncomplete}
          isLoading={isSubmitting}
          onPress={() => submitCode(signInCode)}
        />
      </Footer>
    </Screen>
  );
}
