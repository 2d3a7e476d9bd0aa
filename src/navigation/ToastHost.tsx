import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { navigation } from '../stores/navigation';
import { dismissToast, useToastStore } from '../stores/toasts';
import { FIXED_COLORS, applyOpacity } from '../theme/palettes';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from '../theme/tokens';

const TOAST_DURATION_MS = 5000;
/** Clears the header, so that a toast covers neither its buttons nor the keyboard and controls at the bottom. */
const TOP_OFFSET = 84;
/** The Library's header also holds the search box. */
const LIBRARY_TOP_OFFSET = 140;

export function ToastHost(): ReactElement | null {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const isOnLibrary = navigation.isReady() && navigation.getCurrentRoute()?.name === 'Library';
  return (
    <View style={[styles.layer, { top: insets.top + (isOnLibrary ? LIBRARY_TOP_OFFSET : TOP_OFFSET) }]}>
      <View role="status" style={[styles.toast, !action && styles.passive]}>
        <Text variant="control" color={FIXED_COLORS.white} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="row" color={FIXED_COLORS.inverseAccent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: applyOpacity(FIXED_COLORS.white, 0.14),
    backgroundColor: FIXED_COLORS.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
