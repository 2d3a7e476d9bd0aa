import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The seconds that remain of `durationSeconds`. Only whole seconds in the foreground and not paused count. */
export function useForegroundCountdown(durationSeconds: number, isPaused: boolean): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = !isPaused && remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    let timer: ReturnType<typeof setInterval> | undefined;
    function updateTimer(appState: string): void {
      clearInterval(timer);
      if (appState === 'active')
        timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    }
    updateTimer(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateTimer);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRunning]);

  return remainingSeconds;
}
