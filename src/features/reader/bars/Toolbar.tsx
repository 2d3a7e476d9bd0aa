import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../../components/haptics';
import { ToolButton } from '../../../components/ToolButton';
import { bookmarks } from '../../../stores/annotations';
import { openCompanion, useIsCompanionAvailable } from '../../../stores/companion';
import { stopListening } from '../../../stores/listening';
import { reportError } from '../../../stores/toasts';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { findBookmarksAt, toggleBookmark } from '../bookmarkActions';
import { listenFrom, speedReadFrom } from '../playbackActions';
import { useReader, useReaderState } from '../readerContext';
import { highlightSelection } from '../selection/highlightActions';
import { useIsListeningHere } from '../useSpeechFollowing';

function BookmarkButton(): ReactElement {
  const reader = useReader();
  const { colors } = useTheme();
  const records = bookmarks.useGroup(reader.documentId);
  const isBookmarked = useReaderState((state) => findBookmarksAt(records, state.position).length > 0);
  return (
    <ToolButton
      label="Bookmark"
      accessibilityLabel={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? colors.accent : colors.text}
      onPress={() => {
        playSelectionHaptic();
        toggleBookmark(reader).catch(reportError);
      }}
    />
  );
}

/** Highlights the selection if there is one, and otherwise turns the highlighter on or off. */
function HighlightButton(): ReactElement {
  const reader = useReader();
  const { colors } = useTheme();
  const isOn = useReaderState((state) => state.highlighterColor !== null);
  const toggleHighlighter = (): void => {
    const { selection } = reader.state;
    playSelectionHaptic();
    if (!isOn && selection && !selection.highlightId) highlightSelection(reader, 'yellow');
    else if (reader.requireText()) reader.store.setState({ highlighterColor: isOn ? null : 'yellow', selection: null });
  };
  return (
    <ToolButton
      label="Highlight"
      accessibilityLabel={isOn ? 'Stop highlighting' : 'Highlight'}
      icon={isOn ? 'brush' : 'brush-outline'}
      color={isOn ? colors.accent : colors.text}
      onPress={toggleHighlighter}
    />
  );
}

function ListenButton(): ReactElement {
  const reader = useReader();
  const { colors } = useTheme();
  return useIsListeningHere() ? (
    <ToolButton
      label="Stop"
      accessibilityLabel="Stop reading aloud"
      icon="headset"
      color={colors.accent}
      onPress={stopListening}
    />
  ) : (
    <ToolButton label="Listen" icon="headset-outline" color={colors.text} onPress={() => listenFrom(reader)} />
  );
}

export function Toolbar(): ReactElement {
  const reader = useReader();
  const { colors } = useTheme();
  const isCompanionAvailable = useIsCompanionAvailable();
  return (
    <View role="toolbar" aria-label="Reading tools" style={styles.toolbar}>
      <View style={styles.group}>
        <BookmarkButton />
        <HighlightButton />
        <ListenButton />
      </View>
      <View style={styles.group}>
        <ToolButton label="Speed" icon="flash-outline" color={colors.text} onPress={() => speedReadFrom(reader)} />
        {isCompanionAvailable && (
          <ToolButton
            label="Ask AI"
            icon="sparkles-outline"
            color={colors.text}
            onPress={() => reader.requireText() && openCompanion(reader.documentId)}
          />
        )}
        <ToolButton
          label="Outline"
          icon="list-outline"
          color={colors.text}
          onPress={() => reader.openSheet({ name: 'outline' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the second three tools wrap under the first.
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  group: { flexGrow: 1, flexDirection: 'row' },
});
