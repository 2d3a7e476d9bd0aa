import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { FONTS, RADII, SPACING } from '../theme/tokens';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** Shows a button that empties the field. */
  isClearable?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  isClearable,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" tone="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {isClearable && !!input.value && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            size={18}
            color={colors.textSecondary}
            onPress={() => input.onChangeText?.('')}
          />
        )}
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" variant="detail" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm + 2,
    borderRadius: RADII.tile + 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.medium,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 110, maxHeight: 200, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
