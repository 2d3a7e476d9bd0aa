import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/formatting';
import { getServices } from '../../services/Services';
import { setSleepTimer, useListening } from '../../stores/listening';
import { useTheme } from '../../theme/theme';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';

const SLEEP_MINUTES = [5, 15, 30, 45, 60];
const REFRESH_INTERVAL_MS = 1000;

function computeMinutesUntil(time: number): number {
  return Math.max(0, Math.ceil((time - getServices().clock.getTime()) / 60_000));
}

/** 0 while the timer is off. */
function useSleepMinutes(): number {
  const sleepTime = useListening((state) => state.sleepTime);
  const [minutes, setMinutes] = useState(0);
  useEffect(() => {
    const refreshMinutes = (): void => setMinutes(sleepTime === null ? 0 : computeMinutesUntil(sleepTime));
    refreshMinutes();
    if (sleepTime === null) return;
    const timer = setInterval(refreshMinutes, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sleepTime]);
  return minutes;
}

/** The sleep timer's button, with its sheet. */
export function SleepTimer(): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const minutes = useSleepMinutes();
  const remaining = `Pauses in ${formatCount(minutes, 'minute')}`;
  const chooseMinutes = (chosen: number | null): void => {
    setSleepTimer(chosen);
    setIsOpen(false);
  };
  return (
    <>
      <Touchable
        aria-label={minutes > 0 ? `Sleep timer: ${remaining}` : 'Sleep timer'}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon
          name={minutes > 0 ? 'moon' : 'moon-outline'}
          size={18}
          color={minutes > 0 ? colors.accent : colors.textSecondary}
        />
        {minutes > 0 && (
          <Text variant="control" tone="accent" maxFontSizeMultiplier={1.3}>
            {minutes}
          </Text>
        )}
      </Touchable>
      <Sheet isOpen={isOpen} title="Sleep timer" onClose={() => setIsOpen(false)}>
        <Text tone="textSecondary">{minutes > 0 ? `${remaining}.` : 'Pause listening after:'}</Text>
        <RowCard>
          {SLEEP_MINUTES.map((option) => (
            <Row
              key={option}
              title={formatCount(option, 'minute')}
              trailing={null}
              onPress={() => chooseMinutes(option)}
            />
          ))}
        </RowCard>
        {minutes > 0 && <Button label="Turn off" variant="secondary" onPress={() => chooseMinutes(null)} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: SPACING.xs,
  },
});
