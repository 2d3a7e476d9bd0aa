import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { CONTENT_MAX_WIDTH, SPACING } from '../theme/tokens';
import { BottomFade } from './BottomFade';
import { useBottomInset } from './bottomInset';

interface ScreenProps {
  children: ReactNode;
  /** Uses a tablet's whole width, in place of a centred column. */
  isFullWidth?: boolean;
}

/** The background and the top and side safe areas. The content leaves `useBottomInset()` free itself. */
export function Screen({ children, isFullWidth }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.fill, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A header over scrolling content that stays clear of the keyboard, the dock and the listen bar. */
export function ScrollScreen({ header, children, footer }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useBottomInset() + SPACING.lg };
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        {header}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
        {!!footer && (
          <View style={[styles.footer, bottomPadding]}>
            <BottomFade />
            {footer}
          </View>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
}));
