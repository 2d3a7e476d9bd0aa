import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../../components/haptics';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { HighlightColor } from '../../../domain/records';
import { FIXED_COLORS, HIGHLIGHT_PALETTE } from '../../../theme/palettes';
import { RADII, TOUCH_TARGET } from '../../../theme/tokens';

type ColorDotProps = TouchableProps & { color: HighlightColor; icon?: IconName; onPress: () => void };

export function ColorDot({ color, icon, onPress, ...props }: ColorDotProps): ReactElement {
  const chooseColor = (): void => {
    playSelectionHaptic();
    onPress();
  };
  return (
    <Touchable {...props} onPress={chooseColor} style={styles.target}>
      <View style={[styles.dot, { backgroundColor: HIGHLIGHT_PALETTE[color] }]}>
        {icon && <Icon name={icon} size={16} color={FIXED_COLORS.black} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minWidth: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
