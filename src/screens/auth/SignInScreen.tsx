import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { isValidEmail, normalizeEmail } from '../../domain/credentials';
import type { AuthScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { LanguageToggle } from './components/LanguageToggle';
import { useSignInCodeRequest } from './useSignInCodeRequest';
import { useSingleFieldForm } from './useSingleFieldForm';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(state => state.account);
  const requestSignInCode = useSignInCodeRequest();

  async function handleSubmit(text: string): Promise<void> {
    const email = normalizeEmail(text);
    const wasJustSent =
      email === account.email &&
      Date.now() < (account.signInCodeRequest?.resendAtMs ?? 0);
    if (!wasJustSent) await requestSignInCode(email);
    navigation.navigate('SignInCode');
  }

  function showCompanyCode(): void {
    navigation.popTo('CompanyCode');
  }

  const { fieldProps, submitForm, isSubmitting } = useSingleFieldForm({
    initialText: account.email,
    validateText: text => isValidEmail(text) || t('validation.email'),
    onSubmit: handleSubmit,
  });

  return (
    <Screen>
      <Row isSpread style={styles.header}>
        <ScreenHeader onActionPress={showCompanyCode} />
        <LanguageToggle />
      </Row>
      <ScrollContent>
        <Text role="heading" variant="title">
          {t('auth.signIn')}
        </Text>
        <Text color="textSecondary">{t('auth.signInMessage')}</Text>
        {account.isAuthSessionExpired && (
          <Notice
            icon="lock-clock"
            tone="warning"
            message={t('auth.expired')}
          />
        )}
        {account.company && (
          <ListCard>
            <ListRow
              icon="domain"
              tone="accent"
              title={account.company.name}
              subtitle={account.company.code}
              accessory={
                <TextButton
                  label={t('auth.changeCompany')}
                  onPress={showCompanyCode}
                />
              }
            />
          </ListCard>
        )}
        <TextField
          label={t('auth.email')}
          icon="email-outline"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          {...fieldProps}
        />
      </ScrollContent>
      <Footer isTransparent>
        <Button
          label={t('auth.sendCode')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: SPACING.lg },
});
