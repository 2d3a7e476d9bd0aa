import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TOUCH_TARGET } from '../theme/tokens';

interface ToolButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon: IconName;
  color: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress: () => void;
}

/** An icon over its label. */
export function ToolButton({
  label,
  accessibilityLabel = label,
  icon,
  color,
  isOn,
  onPress,
}: ToolButtonProps): ReactElement {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    paddingHorizontal: 2,
    minWidth: TOUCH_TARGET,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
