import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { ToolButton } from '../../../components/ToolButton';
import { clampNumber } from '../../../domain/numbers';
import type { Frame } from '../../../domain/reader/pageTransform';
import { readPassage } from '../../../domain/reader/passages';
import { HIGHLIGHT_COLORS } from '../../../domain/records';
import { highlights } from '../../../stores/annotations';
import { openCompanion, useIsCompanionAvailable } from '../../../stores/companion';
import { reportError, showToast } from '../../../stores/toasts';
import { FIXED_COLORS, applyOpacity } from '../../../theme/palettes';
import { FLOATING_SHADOW, RADII, SPACING } from '../../../theme/tokens';
import type { ReaderController } from '../ReaderController';
import { useReader } from '../readerContext';
import type { Selection } from '../readerState';
import { ColorDot } from './ColorDot';
import { deleteHighlight, highlightSelection } from './highlightActions';

const DEFAULT_HEIGHT = 58;
/** Clears the selection's handles. */
const ANCHOR_GAP = 22;
const MIN_SINGLE_ROW_WIDTH = 375;
const HAIRLINE_COLOR = applyOpacity(FIXED_COLORS.white, 0.16);

/** The selection's extent down the viewport. */
export interface ToolbarAnchor {
  top: number;
  bottom: number;
  prefersBelow?: boolean;
}

function computeToolbarTop(anchor: ToolbarAnchor | null, frame: Frame, height: number): number {
  const highest = frame.top + SPACING.sm;
  const lowest = frame.top + frame.height - height - SPACING.sm;
  if (!anchor) return lowest;
  const sides = [anchor.top - ANCHOR_GAP - height, anchor.bottom + ANCHOR_GAP];
  if (anchor.prefersBelow) sides.reverse();
  const middle = (anchor.top + anchor.bottom - height) / 2;
  return sides.find((top) => top >= highest && top <= lowest) ?? clampNumber(middle, highest, lowest);
}

async function copySelection(reader: ReaderController, selection: Selection): Promise<void> {
  const { text } = reader.state;
  reader.clearSelection();
  if (!text) return;
  await setStringAsync(await readPassage(text, selection));
  showToast({ message: 'Copied' });
}

function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

interface SelectionToolbarProps {
  selection: Selection;
  /** Null docks the toolbar at the bottom of the frame. */
  anchor: ToolbarAnchor | null;
  frame: Frame;
}

export function SelectionToolbar({ selection, anchor, frame }: SelectionToolbarProps): ReactElement {
  const reader = useReader();
  const highlight = highlights.useRow(selection.highlightId ?? '');
  const isCompanionAvailable = useIsCompanionAvailable();
  const [height, setHeight] = useState(DEFAULT_HEIGHT);
  useBackButton(reader.clearSelection);

  const askAboutSelection = (): void => {
    const { firstWordIndex, lastWordIndex } = selection;
    reader.clearSelection();
    openCompanion(reader.documentId, { firstWordIndex, lastWordIndex });
  };
  const color = FIXED_COLORS.white;

  return (
    <View style={[styles.layer, { top: computeToolbarTop(anchor, frame, height) }]}>
      <View
        role="toolbar"
        aria-label="Selection"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.toolbar}
      >
        {!!highlight?.note && (
          <Text variant="detail" color={color} numberOfLines={3} style={styles.note}>
            {highlight.note}
          </Text>
        )}
        <View style={styles.groups}>
          <View style={styles.group}>
            {HIGHLIGHT_COLORS.map((dotColor) =>
              dotColor === highlight?.color ? (
                <ColorDot
                  key={dotColor}
                  color={dotColor}
                  icon="trash-outline"
                  aria-label="Delete highlight"
                  onPress={() => deleteHighlight(highlight).catch(reportError)}
                />
              ) : (
                <ColorDot
                  key={dotColor}
                  color={dotColor}
                  aria-label={`Highlight ${dotColor}`}
                  onPress={() => highlightSelection(reader, dotColor)}
                />
              ),
            )}
          </View>
          {frame.width >= MIN_SINGLE_ROW_WIDTH && <View style={styles.divider} />}
          <View style={styles.group}>
            <ToolButton
              label="Note"
              icon="create-outline"
              color={color}
              onPress={() => reader.openSheet({ name: 'note', selection })}
            />
            <ToolButton
              label="Copy"
              icon="copy-outline"
              color={color}
              onPress={() => copySelection(reader, selection).catch(reportError)}
            />
            <ToolButton
              label="Play"
              icon="play-outline"
              color={color}
              onPress={() => reader.openSheet({ name: 'play', selection })}
            />
            {isCompanionAvailable && (
              <ToolButton label="Ask" icon="sparkles-outline" color={color} onPress={askAboutSelection} />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, alignItems: 'center', pointerEvents: 'box-none' },
  toolbar: {
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: HAIRLINE_COLOR,
    backgroundColor: FIXED_COLORS.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  note: {
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: HAIRLINE_COLOR,
  },
  // On a narrow phone the actions wrap under the colours.
  groups: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  divider: { width: 1, height: 28, backgroundColor: HAIRLINE_COLOR },
  group: { flexGrow: 1, flexDirection: 'row' },
});
