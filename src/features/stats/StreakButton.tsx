import type { ReactElement } from 'react';
import { HeaderAction } from '../../components/Header';
import { formatCount } from '../../domain/formatting';
import { useCurrentStreak } from '../../stores/activity';
import { navigation } from '../../stores/navigation';

/** The current streak in the Library header. It leads to Stats. */
export function StreakButton(): ReactElement {
  const streak = useCurrentStreak();
  return (
    <HeaderAction
      label={`Streak: ${formatCount(streak, 'day')}`}
      icon={streak > 0 ? 'flame' : 'flame-outline'}
      text={String(streak)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
    />
  );
}
