import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { BottomFade } from '../components/BottomFade';
import { Gradient } from '../components/Gradient';
import { playSelectionHaptic } from '../components/haptics';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParams } from '../stores/navigation';
import { FIXED_COLORS } from '../theme/palettes';
import { createThemedStyles, useTheme } from '../theme/theme';
import { CONTENT_MAX_WIDTH, FLOATING_SHADOW, RADII, SPACING, SPRING } from '../theme/tokens';

const DOCK_HEIGHT = 58;
const DOCK_MARGIN = SPACING.md;
const DOCK_PADDING = 5;
const TAB_WIDTH = 48;
const PILL_WIDTH = 112;

/** The height that the dock takes above the safe area. */
export const DOCK_SPACE = DOCK_HEIGHT + DOCK_MARGIN;

const TAB_ICONS = { Library: 'library', Stats: 'stats-chart', Settings: 'settings' } as const;

function DockTab({
  name,
  isActive,
  onPress,
}: {
  name: keyof TabParams;
  isActive: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({ width: withSpring(isActive ? PILL_WIDTH : TAB_WIDTH, SPRING) }));
  return (
    <Touchable role="tab" aria-label={name} aria-selected={isActive} onPress={onPress}>
      <Animated.View style={[styles.tab, widthStyle]}>
        <Icon
          name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={21}
          color={isActive ? FIXED_COLORS.white : undefined}
        />
        {isActive && (
          <Text variant="control" color={FIXED_COLORS.white} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        )}
      </Animated.View>
    </Touchable>
  );
}

/** The capsule of tabs, with the add button beside it. */
export function Dock({ state, navigation, insets, onAdd }: BottomTabBarProps & { onAdd: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const activeIndex = state.index;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * TAB_WIDTH, SPRING) }],
  }));

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    playSelectionHaptic();
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.layer,
        { paddingBottom: insets.bottom + DOCK_MARGIN, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.backdrop}>
        <BottomFade height={DOCK_HEIGHT / 2 + SPACING.md} />
      </View>
      <View style={styles.dock}>
        <View role="tablist" style={styles.capsule}>
          <Animated.View style={[styles.pill, pillStyle]}>
            <Gradient style={StyleSheet.absoluteFill} />
          </Animated.View>
          {state.routes.map((route, index) => (
            <DockTab
              key={route.key}
              name={route.name as keyof TabParams}
              isActive={index === activeIndex}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
        <Touchable aria-label="Add to your library" onPress={onAdd} style={styles.addButton}>
          <Icon name="add" size={30} color={colors.textOnAccent} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', pointerEvents: 'box-none' },
  backdrop: {
    position: 'absolute',
    top: DOCK_HEIGHT / 2,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  dock: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  capsule: {
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    padding: DOCK_PADDING,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  pill: {
    position: 'absolute',
    top: DOCK_PADDING,
    bottom: DOCK_PADDING,
    left: DOCK_PADDING,
    width: PILL_WIDTH,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  tab: { height: 46, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, overflow: 'hidden' },
  addButton: {
    width: DOCK_HEIGHT,
    height: DOCK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
