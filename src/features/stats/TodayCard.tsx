import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/Progress';
import { Text } from '../../components/Text';
import { formatCount, formatNumber } from '../../domain/formatting';
import { GOAL_UNITS, findNearestGoal, getGoalProgress } from '../../domain/stats/goals';
import type { GoalRecord } from '../../domain/stats/records';
import { useCurrentStreak } from '../../stores/activity';
import { streakDays } from '../../stores/stats';
import { SPACING } from '../../theme/tokens';
import type { Day } from './useRecentDays';

const MIN_RING_SIZE = 112;
/** The ring's size for each point of its content's diagonal, which leaves room for the stroke. */
const RING_SIZE_FACTOR = 1.2;
const MAX_RING_TEXT_SCALE = 1.5;

function describeNextStep(goal: GoalRecord | undefined, today: Day, isQualified: boolean, streak: number): string {
  if (isQualified)
    return streak > 1 ? 'Goal met. Your streak is safe for today.' : 'Goal met. Read tomorrow to build your streak.';
  if (!goal) return 'Set a daily goal to start a streak.';
  const remaining = formatCount(goal.target - getGoalProgress(goal, today.totals), `more ${GOAL_UNITS[goal.type]}`);
  return streak > 0 ? `${remaining} keeps your streak going.` : `${remaining} starts a streak.`;
}

export function TodayCard({ today, activeGoals }: { today: Day; activeGoals: GoalRecord[] }): ReactElement {
  const { totals } = today;
  const goal = findNearestGoal(activeGoals, totals);
  const isQualified = streakDays.useRow(today.date) !== undefined;
  const streak = useCurrentStreak();
  const [contentDiagonal, setContentDiagonal] = useState(0);

  const isPageGoal = goal?.type === 'pagesPerDay';
  const value = goal ? getGoalProgress(goal, totals) : totals.minutes;
  const unit = goal ? `of ${isPageGoal ? formatCount(goal.target, 'page') : `${goal.target} min`}` : 'min';
  const fraction = goal ? value / goal.target : 0;
  return (
    <Card style={styles.card}>
      <ProgressRing
        label={`Today: ${value} ${unit}`}
        fraction={fraction}
        size={Math.max(MIN_RING_SIZE, Math.round(contentDiagonal * RING_SIZE_FACTOR))}
      >
        <View
          style={styles.ringContent}
          onLayout={({ nativeEvent: { layout } }) => setContentDiagonal(Math.hypot(layout.width, layout.height))}
        >
          <Text variant="display" maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}>
            {formatNumber(value)}
          </Text>
          <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}>
            {unit}
          </Text>
        </View>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="label" tone="textSecondary" role="heading">
          Today
        </Text>
        <Text variant="detail" tone="textSecondary">
          <Text variant="title">{formatNumber(totals.words)}</Text> {totals.words === 1 ? 'word' : 'words'}
          {isPageGoal && ` in ${totals.minutes}\u00A0min`}
        </Text>
        <Text variant="detail" tone="textSecondary">
          {describeNextStep(goal, today, isQualified || fraction >= 1, streak)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg + SPACING.xs,
  },
  ringContent: { alignItems: 'center' },
  texts: { flexGrow: 1, flexBasis: 120, gap: SPACING.xs },
});
