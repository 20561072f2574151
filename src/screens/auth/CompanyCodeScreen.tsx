import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useCompanyLookupMutation } from '../../api/auth';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Logo } from '../../components/illustrations/Logo';
import { WelcomeIllustration } from '../../components/illustrations/WelcomeIllustration';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  isValidCompanyCode,
  normalizeCompanyCode,
} from '../../domain/credentials';
import type { AuthScreenProps } from '../../navigation/routes';
import { companySelected } from '../../store/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { LanguageToggle } from './components/LanguageToggle';
import { useSingleFieldForm } from './useSingleFieldForm';

export function CompanyCodeScreen({
  navigation,
}: AuthScreenProps<'CompanyCode'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const company = useAppSelector(state => state.account.company);
  const companyLookup = useCompanyLookupMutation();

  const { fieldProps, submitForm, isSubmitting } = useSingleFieldForm({
    initialText: company?.code ?? '',
    validateText: text =>
      isValidCompanyCode(text) || t('validation.companyCode'),
    onSubmit: async text => {
      dispatch(
        companySelected(
          await companyLookup.mutateAsync(normalizeCompanyCode(text)),
        ),
      );
      navigation.navigate('SignIn');
    },
  });

  return (
    <Screen>
      <ScrollContent>
        <Row isSpread isWrapping style={styles.header}>
          <Row>
            <Logo size={38} />
            <Text variant="subtitle">{t('common.appName')}</Text>
          </Row>
          <LanguageToggle />
        </Row>
        <View style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        <Text role="heading" variant="title">
          {t('auth.welcomeTitle')}
        </Text>
        <Text color="textSecondary">{t('auth.welcomeMessage')}</Text>
        <TextField
          label={t('auth.companyCode')}
          icon="domain"
          textVariant="heading"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          // Both types show a Latin keyboard without Japanese conversion.
          keyboardType={Platform.select({
            android: 'visible-password',
            default: 'ascii-capable',
          })}
          returnKeyType="next"
          style={styles.input}
          {...fieldProps}
        >
          {!fieldProps.error && (
            <Text variant="secondary" color="textSecondary">
              {t('auth.companyCodeHint')}
            </Text>
          )}
        </TextField>
      </ScrollContent>
      <Footer isTransparent>
        <Button
          label={t('common.next')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  illustration: { marginHorizontal: -SPACING.lg },
  input: { letterSpacing: 1.5 },
});
