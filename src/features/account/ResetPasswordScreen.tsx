import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { RESET_CODE_LENGTH, emailSchema, newPasswordSchema, resetCodeSchema } from '../../domain/credentials';
import { requestResetCode, resetPassword } from '../../stores/account';
import type { ScreenProps } from '../../stores/navigation';
import { showToast } from '../../stores/toasts';
import { EmailField, PasswordField } from './fields';
import { FailureNotice, FormIntroduction } from './FormParts';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });

function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email } });
  const request = useMutation({ mutationFn: requestResetCode, onSuccess: (_, sentTo) => onSent(sentTo) });
  const submitForm = form.handleSubmit((values) => request.isPending || request.mutate(values.email));
  return (
    <>
      <FormIntroduction
        icon="key-outline"
        title="Forgotten your password?"
        message="Enter your email and we’ll send you a code."
      />
      <EmailField control={form.control} name="email" enterKeyHint="send" onSubmitEditing={() => void submitForm()} />
      <FailureNotice error={request.error} />
      <Button label="Send code" isBusy={request.isPending} onPress={() => void submitForm()} />
    </>
  );
}

function CodeStep({
  email,
  onBack,
  onReset,
}: {
  email: string;
  onBack: () => void;
  onReset: () => void;
}): ReactElement {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '', password: '' } });
  const request = useMutation({ mutationFn: resetPassword, gcTime: 0 });
  const submitForm = form.handleSubmit(
    (values) => request.isPending || request.mutate({ ...values, email }, { onSuccess: onReset }),
  );
  return (
    <>
      <FormIntroduction
        icon="mail-open-outline"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice error={request.error} />
      <View>
        <Button label="Save and sign in" isBusy={request.isPending} onPress={() => void submitForm()} />
        <Button label="Send a new code" variant="link" onPress={onBack} />
      </View>
    </>
  );
}

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [{ email, isSent }, setStep] = useState({ email: route.params.email, isSent: false });
  const finishReset = (): void => {
    showToast({ message: 'Password changed. Your other devices are signed out.' });
    // The sign-in screen is beneath this one.
    navigation.pop(2);
  };
  return (
    <ScrollScreen header={<Header title="Reset password" onBack={navigation.goBack} />}>
      {isSent ? (
        <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} onReset={finishReset} />
      ) : (
        <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
    </ScrollScreen>
  );
}
