import type { ReactElement, ReactNode } from 'react';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { useActiveGoals } from '../../stores/goals';
import { GoalList } from './GoalList';
import { StreakTiles } from './StreakTiles';
import { TodayCard } from './TodayCard';
import { useRecentDays } from './useRecentDays';
import { WeekChart } from './WeekChart';

export function StatsScreen({ banner }: { banner?: ReactNode }): ReactElement {
  const days = useRecentDays();
  const today = days[days.length - 1]!;
  const activeGoals = useActiveGoals();
  return (
    <ScrollScreen header={<Header title="Stats" />}>
      <TodayCard today={today} activeGoals={activeGoals} />
      <StreakTiles />
      <WeekChart days={days} goalMinutes={activeGoals.find((goal) => goal.type === 'minutesPerDay')?.target} />
      <GoalList totals={today.totals} activeGoals={activeGoals} />
      {banner}
    </ScrollScreen>
  );
}
