import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import {
  type CodeVerification,
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
  type User,
} from '@wayside/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useServices } from '../../context/ServicesContext';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useShowToast } from '../../hooks/useToast';
import { STORAGE_FAILURE_TEXT } from '../../hooks/useWriteQueue';
import { requestSignInCode, verifySignInCode } from '../../lib/auth';
import { getErrorCode, RequestError } from '../../lib/requestError';
import { layout } from '../../styles/layout';
import { TYPOGRAPHY } from '../../styles/theme';
import { describeError } from '../../utils/errorText';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { TextField } from '../common/TextField';
import { BrandHeader } from './BrandHeader';
import { SignInFooter } from './SignInFooter';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (user: User) => void;
}

/** Starts the session once the API accepts the code. */
export function CodeForm({ email, onChangeEmail, onSignedIn }: CodeFormProps): ReactNode {
  const { apiClient, sessionStore } = useServices();
  const showToast = useShowToast();
  const { control, formState, clearErrors, handleSubmit, reset, setError, setValue } = useForm({
    resolver: valibotResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });

  const resendMutation = useMutation({
    mutationFn: () => requestSignInCode(apiClient, email),
    onSuccess() {
      reset();
      showToast({ message: 'We sent a new code. The earlier one no longer works.' });
    },
    onError: (error) => showToast({ message: describeError(error) }),
  });

  async function verifyCode(verification: CodeVerification): Promise<void> {
    try {
      const session = await verifySignInCode(apiClient, verification);
      await sessionStore.getState().startSession(session);
      onSignedIn(session.user);
    } catch (error) {
      const message = error instanceof RequestError ? describeError(error) : STORAGE_FAILURE_TEXT;
      setError(getErrorCode(error) === 'invalid_code' ? 'code' : 'root', { message });
    }
  }

  const submitForm = useSingleFlight(handleSubmit(verifyCode));

  function handleChangeText(code: string): void {
    clearErrors();
    setValue('code', code);
    if (v.is(codeVerificationSchema.entries.code, code)) {
      void submitForm();
    }
  }

  return (
    <FormScreen
      title="Sign in"
      footer={
        <SignInFooter
          label="Continue"
          errorText={formState.errors.root?.message}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          testID="verify-code-button"
        />
      }
    >
      <BrandHeader heading="Check your email" message={`We sent a code to ${email}.`} />
      {/* No maxLength: it would truncate a pasted code that contains spaces. */}
      <TextField
        control={control}
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={handleChangeText}
        onSubmitEditing={submitForm}
        style={styles.code}
        testID="code-input"
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label="Resend code"
          isBusy={resendMutation.isPending}
          onPress={() => resendMutation.mutate()}
        />
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TYPOGRAPHY.title.fontSize, letterSpacing: 8, textAlign: 'center' },
  actions: { ...layout.wrappingRow, justifyContent: 'space-evenly' },
});
