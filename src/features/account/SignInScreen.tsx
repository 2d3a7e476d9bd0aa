import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { emailSchema, newPasswordSchema, passwordSchema, type Credentials } from '../../domain/credentials';
import { registerAccount, signIn } from '../../stores/account';
import type { ScreenProps } from '../../stores/navigation';
import { EmailField, PasswordField } from './fields';
import { FailureNotice, FormIntroduction } from './FormParts';

const MODES = {
  signIn: {
    label: 'Sign in',
    title: 'Welcome back',
    schema: z.object({ email: emailSchema, password: passwordSchema }),
    send: signIn,
  },
  register: {
    label: 'Create account',
    title: 'Read on every device',
    schema: z.object({ email: emailSchema, password: newPasswordSchema }),
    send: registerAccount,
  },
};

type ModeName = keyof typeof MODES;

const MODE_OPTIONS = (['signIn', 'register'] as const).map((value) => ({ value, label: MODES[value].label }));

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const [modeName, setModeName] = useState<ModeName>('signIn');
  const mode = MODES[modeName];
  const form = useForm<Credentials>({ resolver: zodResolver(mode.schema), defaultValues: { email: '', password: '' } });
  const request = useMutation({ mutationFn: (credentials: Credentials) => mode.send(credentials), gcTime: 0 });

  const submitForm = form.handleSubmit((credentials) => {
    if (!request.isPending) request.mutate(credentials, { onSuccess: () => navigation.goBack() });
  });
  const changeMode = (name: ModeName): void => {
    if (request.isPending) return;
    setModeName(name);
    form.clearErrors();
    request.reset();
  };

  return (
    <ScrollScreen header={<Header title="Account" onBack={navigation.goBack} />}>
      <FormIntroduction
        icon="cloud-done-outline"
        title={mode.title}
        message="An account is for Cloud Sync and Premium. Nothing is uploaded until you turn sync on."
      />
      <SegmentedControl
        label="Sign in or create an account"
        options={MODE_OPTIONS}
        value={modeName}
        onChange={changeMode}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={modeName === 'register'}
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice error={request.error} />
      <View>
        <Button label={mode.label} isBusy={request.isPending} onPress={() => void submitForm()} />
        {modeName === 'signIn' && (
          <Button
            label="Forgotten your password?"
            variant="link"
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </View>
      {modeName === 'register' && (
        <View>
          <Text variant="detail" tone="textSecondary" align="center">
            By creating an account you agree to the terms of use.
          </Text>
          <Button
            label="Read the terms"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Legal', { topic: 'terms' })}
          />
        </View>
      )}
    </ScrollScreen>
  );
}
