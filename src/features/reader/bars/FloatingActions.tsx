import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { formatNumber } from '../../../domain/formatting';
import { reportError } from '../../../stores/toasts';
import { SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { useIsListeningHere } from '../useSpeechFollowing';

/** After this many moves the user has settled at the new position, and the way back is no longer offered. */
const RETURN_MOVE_COUNT = 4;

function ReturnChip(): ReactElement | null {
  const reader = useReader();
  const returnPosition = useReaderState((state) => state.returnPosition);
  useEffect(() => {
    if (!returnPosition) return;
    let moveCount = 0;
    return reader.store.subscribe(({ position }, previous) => {
      const hasMoved =
        position.page === null ? position !== previous.position : position.page !== previous.position.page;
      if (hasMoved && ++moveCount >= RETURN_MOVE_COUNT) reader.store.setState({ returnPosition: null });
    });
  }, [reader, returnPosition]);

  if (!returnPosition) return null;
  const label = returnPosition.page ? `Back to page ${formatNumber(returnPosition.page)}` : 'Back to where you were';
  return <Chip icon="arrow-undo" label={label} onPress={() => reader.jumpBack().catch(reportError)} />;
}

function FollowChip(): ReactElement | null {
  const reader = useReader();
  const isFollowing = useReaderState((state) => state.isFollowingSpeech);
  if (!useIsListeningHere() || isFollowing) return null;
  return <Chip isSelected icon="locate-outline" label="Follow the voice" onPress={reader.followSpeech} />;
}

/** The ways back, which float above the footer. */
export function FloatingActions({ bottom }: { bottom: number }): ReactElement {
  return (
    <View style={[styles.layer, { bottom: bottom + SPACING.xs }]}>
      <ReturnChip />
      <FollowChip />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
