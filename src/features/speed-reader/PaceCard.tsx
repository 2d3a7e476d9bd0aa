import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { WPM_RANGE } from '../../domain/settings';
import type { SpeedSession } from '../../stores/playback/SpeedSession';
import { setSetting, useSetting } from '../../stores/settings';
import { RADII, SPACING } from '../../theme/tokens';

const WORDS_PER_FLASH_OPTIONS = [1, 2, 3].map((value) => ({ value, label: String(value) }));

export function PaceCard({ session }: { session: SpeedSession }): ReactElement {
  const wordsPerMinute = useStore(session.state, (state) => state.wordsPerMinute);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="row">Speed</Text>
        <Text variant="heading">
          {wordsPerMinute}{' '}
          <Text variant="caption" tone="textSecondary" style={styles.unit}>
            words a minute
          </Text>
        </Text>
      </View>
      <Slider
        label="Words a minute"
        value={wordsPerMinute}
        range={WPM_RANGE}
        onChange={(value) => session.setWordsPerMinute(value)}
        onCommit={(value) => setSetting('defaultWpm', value)}
      />
      <View style={styles.row}>
        <Text variant="row" style={styles.label}>
          Words at a time
        </Text>
        <SegmentedControl
          label="Words at a time"
          options={WORDS_PER_FLASH_OPTIONS}
          value={useSetting('wordsPerFlash')}
          onChange={(value) => session.setWordsPerFlash(value)}
          style={styles.segments}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md, borderRadius: RADII.player },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  unit: { letterSpacing: 0 },
  label: { flexShrink: 1 },
  segments: { flexGrow: 1, maxWidth: 168 },
});
