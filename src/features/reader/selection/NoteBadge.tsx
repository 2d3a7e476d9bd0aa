import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { HighlightColor } from '../../../domain/records';
import { HIGHLIGHT_PALETTE } from '../../../theme/palettes';

/** Sits in the margin, beside the first line of a highlight that has a note. */
export function NoteBadge({ color, position }: { color: HighlightColor; position: ViewStyle }): ReactElement {
  return (
    <View testID="note-badge" style={[styles.badge, position]}>
      <Icon name="chatbox-ellipses" size={13} color={HIGHLIGHT_PALETTE[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', pointerEvents: 'none' } });
