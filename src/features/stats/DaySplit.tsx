import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { formatCount, formatMinutes } from '../../domain/formatting';
import { READING_MODES, type ReadingMode } from '../../domain/stats/records';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { Day } from './useRecentDays';

const MODE_LABELS: Record<ReadingMode, { label: string; icon: IconName }> = {
  pdf: { label: 'Reading', icon: 'book-outline' },
  speed: { label: 'Speed reading', icon: 'flash-outline' },
  listen: { label: 'Listening', icon: 'headset-outline' },
};

function formatModeTime(seconds: number): string {
  return seconds > 0 && seconds < 60 ? `${seconds} s` : formatMinutes(seconds / 60);
}

export function DaySplit({ day: { date, totals } }: { day: Day }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.split}>
      <Divider />
      <View style={styles.line}>
        <Text variant="row">{format(parseISO(date), 'EEEE d MMMM')}</Text>
        <Text variant="detail" tone="textSecondary">
          {totals.seconds === 0
            ? 'No reading'
            : `${formatCount(totals.words, 'word')} · ${formatCount(totals.pages, 'page')}`}
        </Text>
      </View>
      {totals.seconds > 0 &&
        READING_MODES.map((mode) => {
          const { label, icon } = MODE_LABELS[mode];
          const time = formatModeTime(totals.secondsByMode[mode]);
          return (
            <View key={mode} accessible role="group" aria-label={`${label}: ${time}`} style={styles.mode}>
              <Icon name={icon} size={20} color={colors.accent} />
              <View style={styles.modeTexts}>
                <View style={styles.line}>
                  <Text variant="detail">{label}</Text>
                  <Text variant="detail" tone="textSecondary">
                    {time}
                  </Text>
                </View>
                <ProgressBar label="Share of the day" fraction={totals.secondsByMode[mode] / totals.seconds} />
              </View>
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: SPACING.md, paddingBottom: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  mode: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  modeTexts: { flex: 1, gap: SPACING.xs },
});
