import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FIXED_COLORS, applyOpacity } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { CONTENT_MAX_WIDTH, RADII, SPACING, SPRING } from '../theme/tokens';
import { Button } from './Button';
import { Portal } from './Portal';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLandscapePhone } from './useIsLandscapePhone';

const ENTRY_DISTANCE = 320;
const DISMISS_DISTANCE = 90;
/** Points a second. */
const DISMISS_VELOCITY = 900;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Keeps the title for screen readers only, when the content has its own heading. */
  isTitleHidden?: boolean;
  /** A tall sheet whose content scrolls itself, for lists and chat. Otherwise the sheet fits and scrolls its content. */
  isTall?: boolean;
  /** Mounted while the sheet shows. Keep a text input's state inside them, or its cursor jumps (see `Portal`). */
  children: ReactNode;
}

function SheetPanel({ onClose, title, isTitleHidden, isTall, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tallHeight = useIsLandscapePhone() ? '100%' : '78%';
  const offset = useSharedValue(ENTRY_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: Math.max(0, offset.get()) }] }));
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onChange((event) => offset.set(event.translationY))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      offset.set(withSpring(0, SPRING));
    });
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <Touchable
        aria-label="Close"
        feedback="dim"
        onPress={() => onClose()}
        style={[styles.outside, { minHeight: insets.top + SPACING.xxl }]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, isTall && { height: tallHeight }, offsetStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {isTall ? (
          <View style={[styles.layer, styles.content, bottomPadding]}>{children}</View>
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, bottomPadding]}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Sheets stack, and the backdrop, a drag down and Android's back button close the top one. */
export function Sheet(props: SheetProps): ReactElement | null {
  const styles = useStyles();
  // react-native-modal reads the window size only when it renders, so its backdrop would not follow a rotation.
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 180;
  // While it closes, the sheet keeps the content it had when open, so callers can clear their state at once.
  const [shownProps, setShownProps] = useState<SheetProps | null>(null);
  if (props.isOpen && shownProps !== props) setShownProps(props);
  if (!shownProps) return null;

  return (
    <Portal>
      <Modal
        isVisible={props.isOpen}
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height}
        backdropColor={FIXED_COLORS.black}
        backdropOpacity={0.5}
        animationIn="fadeIn"
        animationOut="slideOutDown"
        animationInTiming={duration}
        animationOutTiming={duration}
        backdropTransitionInTiming={duration}
        backdropTransitionOutTiming={duration}
        onBackButtonPress={props.onClose}
        onModalHide={() => setShownProps(null)}
        style={[styles.modal, !props.isOpen && styles.closing]}
      >
        <SheetPanel {...shownProps} />
      </Modal>
    </Portal>
  );
}

interface SheetActionsProps {
  /** The main button. */
  children: ReactNode;
  cancelLabel?: string;
  onCancel: () => void;
}

export function SheetActions({ children, cancelLabel = 'Cancel', onCancel }: SheetActionsProps): ReactElement {
  return (
    <View style={useStyles().actions}>
      {children}
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  modal: { margin: 0 },
  closing: { pointerEvents: 'none' },
  layer: { flex: 1 },
  outside: { flexGrow: 1, flexShrink: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    // The backdrop cannot darken a black screen, so the panel needs an outline.
    boxShadow: isDark ? `0 0 0 1px ${colors.border}` : undefined,
  },
  dragArea: { paddingTop: SPACING.sm + 2, paddingBottom: SPACING.sm, paddingHorizontal: 20, gap: SPACING.lg },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.textSecondary, 0.3),
  },
  actions: { marginTop: SPACING.sm, marginBottom: -SPACING.sm, gap: SPACING.xs },
  content: { paddingHorizontal: 20, paddingTop: SPACING.xs, gap: SPACING.md },
}));
