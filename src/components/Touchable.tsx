import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `dim` suits wide rows and cards, where scaling moves the edges too far. */
  feedback?: 'scale' | 'dim';
}

/** The base of every control: a button role by default, and visible feedback while pressed. */
export function Touchable({ style, feedback = 'scale', ...props }: TouchableProps): ReactElement {
  const pressedStyle = useReducedMotion() || feedback === 'dim' ? styles.dimmed : styles.scaled;
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: 0.96 }], opacity: 0.9 },
  dimmed: { opacity: 0.6 },
});
