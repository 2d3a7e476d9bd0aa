import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CONTENT_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { useIsListeningHere } from '../useSpeechFollowing';
import { HighlighterStrip, SearchStrip } from './FooterStrips';
import { PositionSlider } from './PositionSlider';
import { Toolbar } from './Toolbar';

/** The listen bar shows the position itself, so the slider gives it its room. */
function FooterStrip(): ReactElement | null {
  const highlighterColor = useReaderState((state) => state.highlighterColor);
  const hitIndex = useStore(useReader().search.store, (state) => state.hitIndex);
  const isListening = useIsListeningHere();
  if (highlighterColor) return <HighlighterStrip chosenColor={highlighterColor} />;
  if (hitIndex !== null) return <SearchStrip hitIndex={hitIndex} />;
  return isListening ? null : <PositionSlider />;
}

/** `isCompact` sets the two rows side by side, for a wide and low screen. */
export function ReaderFooter({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <View style={isCompact && styles.half}>
        <FooterStrip />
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
