import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, View, useWindowDimensions } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemePicker } from '../../components/ThemePicker';
import { clampNumber } from '../../domain/numbers';
import { hasFinishedOnboarding, onboardingTheme } from '../../stores/settings';
import { reportError } from '../../stores/toasts';
import { createThemedStyles } from '../../theme/theme';
import { CONTENT_MAX_WIDTH, RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { ModesIllustration, RightsIllustration, StorageIllustration, ThemeIllustration } from './illustrations';

const STEPS = [
  {
    Illustration: ModesIllustration,
    title: 'Read it, speed through it, or listen',
    message: 'Switch whenever you like. Pagelark picks up at the very same word.',
  },
  {
    Illustration: StorageIllustration,
    title: 'Your library stays on your phone',
    message: 'Reading works offline and without an account. Sync across devices only if you choose to.',
  },
  {
    Illustration: RightsIllustration,
    title: 'Bring what’s yours to read',
    message: 'Add only what you own or are allowed to use. Pagelark never gets round paywalls, DRM or sign-ins.',
  },
  { Illustration: ThemeIllustration, title: 'Choose your look', message: 'Change it any time in Settings.' },
];
const THEME_STEP_INDEX = STEPS.length - 1;

function finishOnboarding(): void {
  hasFinishedOnboarding.set(true).catch(reportError);
}

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const [stepIndex, setStepIndex] = useState(0);
  const theme = onboardingTheme.useValue();
  const { Illustration, title, message } = STEPS[stepIndex]!;
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= CONTENT_MAX_WIDTH;
  const isThemeStep = stepIndex === THEME_STEP_INDEX;

  const moveStep = (distance: number): void => setStepIndex(clampNumber(stepIndex + distance, 0, THEME_STEP_INDEX));
  const createSwipe = (direction: number, distance: number): ReturnType<typeof Gesture.Fling> =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => moveStep(distance));

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(Math.max(0, stepIndex - 1));
      return stepIndex > 0;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const header = (
    <View style={styles.header}>
      {!isThemeStep && <Button label="Skip" variant="plain" isCompact onPress={() => setStepIndex(THEME_STEP_INDEX)} />}
    </View>
  );
  const footer = (
    <>
      {isThemeStep && (
        <View style={styles.themes}>
          <ThemePicker value={theme} onChange={(chosen) => onboardingTheme.set(chosen).catch(reportError)} />
        </View>
      )}
      <View role="img" aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`} style={styles.dots}>
        {STEPS.map((step, index) => (
          <View key={step.title} style={[styles.dot, index === stepIndex && styles.currentDot]} />
        ))}
      </View>
      {isThemeStep ? (
        <Button label="Start reading" onPress={finishOnboarding} />
      ) : (
        <Button label="Next" onPress={() => moveStep(1)} />
      )}
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <GestureDetector
        touchAction="pan-y"
        gesture={Gesture.Race(createSwipe(Directions.LEFT, 1), createSwipe(Directions.RIGHT, -1))}
      >
        <View collapsable={false} style={styles.step}>
          <Gradient aria-hidden style={styles.picture}>
            <View style={[styles.illustration, isTablet && styles.enlarged]}>
              <Illustration />
            </View>
          </Gradient>
          <View aria-live="polite" style={[styles.texts, !isThemeStep && styles.evenTexts]}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text tone="textSecondary">{message}</Text>
          </View>
        </View>
      </GestureDetector>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: TOUCH_TARGET, alignItems: 'flex-end', paddingHorizontal: SPACING.md, marginTop: SPACING.sm },
  step: { flexGrow: 1, gap: SPACING.xl, marginTop: -SPACING.md },
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -6,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  illustration: { width: '100%', maxWidth: 320, gap: SPACING.lg },
  enlarged: { marginVertical: SPACING.xxl * 2, transform: [{ scale: 1.5 }] },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  // Keeps the picture the same height from one step to the next.
  evenTexts: { minHeight: 144 },
  themes: { marginBottom: SPACING.md, paddingHorizontal: SPACING.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: SPACING.md },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
