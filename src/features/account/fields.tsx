import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { IconButton } from '../../components/Button';
import { FormField } from '../../components/FormField';
import type { TextFieldProps } from '../../components/TextField';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { useTheme } from '../../theme/theme';

interface FieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormField
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` lets the password manager suggest one. */
export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label="Password"
      icon="lock-closed-outline"
      placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          size={20}
          color={colors.textSecondary}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
