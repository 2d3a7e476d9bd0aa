import { format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card } from '../../components/Card';
import { playSelectionHaptic } from '../../components/haptics';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatMinutes } from '../../domain/formatting';
import type { LocalDate } from '../../domain/localDate';
import { applyOpacity } from '../../theme/palettes';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { FONTS, SPACING } from '../../theme/tokens';
import { DaySplit } from './DaySplit';
import type { Day } from './useRecentDays';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 4;
/** The space above the tallest bar, for its value. */
const VALUE_HEIGHT = 26;
const WEEKDAY_HEIGHT = 28;
/** Keeps a minute or two from filling the chart. */
const MIN_SCALE_MINUTES = 10;
const MAX_LABEL_SCALE = 1.3;

interface DayBarProps {
  day: Day;
  height: number;
  isToday: boolean;
  isSelected: boolean;
  isFaded: boolean;
  onPress: () => void;
}

function DayBar({ day, height, isToday, isSelected, isFaded, onPress }: DayBarProps): ReactElement {
  const styles = useStyles();
  const date = parseISO(day.date);
  const { minutes, seconds } = day.totals;
  return (
    <Touchable
      aria-label={`${isToday ? 'Today' : format(date, 'EEEE')}, ${formatCount(minutes, 'minute')}`}
      aria-expanded={isSelected}
      feedback="dim"
      onPress={onPress}
      style={styles.day}
    >
      {seconds > 0 && (
        <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.value}>
          {minutes === 0 ? '<1' : minutes}
        </Text>
      )}
      <View style={[styles.bar, { height }]}>
        <View style={[styles.fill, isFaded && styles.fadedFill, seconds === 0 && styles.emptyFill]} />
      </View>
      <View style={styles.weekday}>
        <Text
          variant="caption"
          tone={isSelected ? 'accent' : isToday ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={(isToday || isSelected) && styles.emphasis}
        >
          {format(date, 'EEEEE')}
        </Text>
      </View>
    </Touchable>
  );
}

/** Minutes for each day, with the minute goal as a dashed line. A tap on a day shows its split by mode. */
export function WeekChart({ days, goalMinutes }: { days: Day[]; goalMinutes?: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = days.find((day) => day.date === selectedDate);
  const dailyMinutes = days.map((day) => day.totals.minutes);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, goalMinutes ?? 0, ...dailyMinutes);
  const getHeight = (minutes: number): number => Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT);
  const isEmpty = days.every((day) => day.totals.seconds === 0);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          Last 7 days
        </Text>
        <Text variant="detail" tone="textSecondary">
          {formatMinutes(dailyMinutes.reduce((sum, minutes) => sum + minutes))}
        </Text>
      </View>
      <View style={styles.plot}>
        {isEmpty && (
          <Text
            variant="detail"
            tone="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.emptyText}
          >
            Read, speed read or listen, and your minutes show here.
          </Text>
        )}
        {!isEmpty && goalMinutes !== undefined && (
          <View style={[styles.goalLine, { bottom: WEEKDAY_HEIGHT + getHeight(goalMinutes) }]}>
            <Svg width="100%" height={1}>
              <Line
                x1={0}
                x2="100%"
                y1={0.5}
                y2={0.5}
                stroke={colors.textSecondary}
                strokeOpacity={0.6}
                strokeDasharray="3 3"
              />
            </Svg>
          </View>
        )}
        {days.map((day, index) => (
          <DayBar
            key={day.date}
            day={day}
            height={getHeight(day.totals.minutes)}
            isToday={index === days.length - 1}
            isSelected={day === selectedDay}
            isFaded={selectedDay ? day !== selectedDay : day.totals.minutes < (goalMinutes ?? 0)}
            onPress={() => {
              playSelectionHaptic();
              setSelectedDate(day === selectedDay ? null : day.date);
            }}
          />
        ))}
      </View>
      {selectedDay && <DaySplit day={selectedDay} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  plot: { height: VALUE_HEIGHT + MAX_BAR_HEIGHT + WEEKDAY_HEIGHT, flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  // The card's colour hides the goal line behind a number or a translucent bar.
  value: { marginBottom: SPACING.xs, paddingHorizontal: 2, backgroundColor: colors.card },
  bar: { width: '62%', maxWidth: 36, backgroundColor: colors.card },
  fill: { flex: 1, borderRadius: 8, backgroundColor: colors.accent },
  fadedFill: { backgroundColor: applyOpacity(colors.accent, 0.45) },
  emptyFill: { backgroundColor: colors.border },
  weekday: { height: WEEKDAY_HEIGHT, justifyContent: 'center' },
  emphasis: { fontFamily: FONTS.bold },
  goalLine: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
  emptyText: { position: 'absolute', top: SPACING.xxl, left: SPACING.xxl, right: SPACING.xxl },
}));
