import { valibotResolver } from '@hookform/resolvers/valibot';
import { codeRequestSchema } from '@wayside/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsSessionExpired } from '../../hooks/useSession';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { requestSignInCode } from '../../lib/auth';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { describeError } from '../../utils/errorText';
import { AppText } from '../common/AppText';
import { FormScreen } from '../common/FormScreen';
import { TextField } from '../common/TextField';
import { POLICY_PAGES } from './policyPages';
import { BrandHeader } from './BrandHeader';
import { SignInFooter } from './SignInFooter';
import { TextLink } from './TextLink';

const WELCOME_TEXT = {
  heading: 'Welcome to Wayside',
  message: 'New or returning, we’ll email you a code. There’s no password to remember.',
};
const EXPIRED_SESSION_TEXT = {
  heading: 'Welcome back',
  message: 'Sign in again to carry on. Your unsent changes are safe on this phone.',
};

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { adapters, apiClient } = useServices();
  const isSessionExpired = useIsSessionExpired();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: valibotResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = useSingleFlight(
    handleSubmit(async ({ email }) => {
      try {
        await requestSignInCode(apiClient, email);
        onCodeSent(email);
      } catch (error) {
        setError('root', { message: describeError(error) });
      }
    }),
  );

  return (
    <FormScreen
      title="Sign in"
      footer={
        <SignInFooter
          label="Send code"
          errorText={formState.errors.root?.message}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          testID="send-code-button"
        />
      }
    >
      <BrandHeader {...(isSessionExpired ? EXPIRED_SESSION_TEXT : WELCOME_TEXT)} />
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
        testID="email-input"
      />
      <View>
        <AppText variant="metadata" isCentered>
          Your email is never shown to others. By signing in, you agree to follow the community
          rules.
        </AppText>
        <View style={styles.links}>
          {POLICY_PAGES.map(({ label, path }) => (
            <TextLink key={path} label={label} url={adapters.apiBaseUrl + path} />
          ))}
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  links: { ...layout.wrappingRow, justifyContent: 'center', columnGap: SPACING.lg },
});
