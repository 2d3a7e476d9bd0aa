import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { PositionSlider } from './PositionSlider';
import { Toolbar } from './Toolbar';

/** `isCompact` sets the two rows side by side, for a wide and low screen. */
export function ReaderFooter({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <View style={isCompact && styles.half}>
        <PositionSlider />
      </View>
      <View style={isCompact && styles.half}>
        <Toolbar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingTop: 5, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
