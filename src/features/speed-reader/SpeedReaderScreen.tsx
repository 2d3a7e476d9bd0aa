import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBottomInset } from '../../components/bottomInset';
import { Button } from '../../components/Button';
import { ReadingHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useIsLandscapePhone } from '../../components/useIsLandscapePhone';
import { describeError } from '../../domain/errors';
import { documents } from '../../stores/documents';
import type { ScreenProps } from '../../stores/navigation';
import type { SpeedSession } from '../../stores/playback/SpeedSession';
import { SPACING } from '../../theme/tokens';
import { FlashStage } from './FlashStage';
import { PaceCard } from './PaceCard';
import { PausedSentence } from './PausedSentence';
import { SpeedHeader } from './SpeedHeader';
import { TransportControls } from './TransportControls';
import { useSpeedSession } from './useSpeedSession';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function FlashArea({ session }: { session: SpeedSession }): ReactElement {
  const status = useStore(session.state, (state) => state.status);
  return (
    // A shortcut for the play button, which screen readers use instead.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => status === 'finished' || session.togglePlaying()}
      style={styles.flashArea}
    >
      {status === 'playing' && <KeepAwake />}
      <View style={styles.above} />
      <FlashStage session={session} />
      <View style={styles.below}>
        {status === 'finished' ? (
          <Text role="status" variant="heading" align="center">
            You’ve reached the end
          </Text>
        ) : (
          <PausedSentence session={session} />
        )}
      </View>
    </Pressable>
  );
}

function SpeedReader(props: { session: SpeedSession; title: string; onBack: () => void }): ReactElement {
  const { session } = props;
  const isSideBySide = useIsLandscapePhone();
  const paddingBottom = useBottomInset() + SPACING.md;
  return (
    <Screen isFullWidth={isSideBySide}>
      <SpeedHeader {...props} />
      <View style={[styles.body, isSideBySide && styles.sideBySide, { paddingBottom }]}>
        <FlashArea session={session} />
        <View style={[styles.controls, isSideBySide && styles.sideControls]}>
          <TransportControls session={session} />
          <PaceCard session={session} />
        </View>
      </View>
    </Screen>
  );
}

export function SpeedReaderScreen({ route, navigation }: ScreenProps<'SpeedReader'>): ReactElement {
  const { documentId, wordIndex } = route.params;
  const title = documents.useRow(documentId)?.title;
  const { session, error } = useSpeedSession(documentId, wordIndex);
  const goBack = (): void => navigation.goBack();
  if (session && title) return <SpeedReader session={session} title={title} onBack={goBack} />;

  return (
    <Screen>
      <ReadingHeader title={title ?? 'Speed reader'} onBack={goBack} />
      {error || !title ? (
        <StateView
          icon="flash-off-outline"
          title="Can’t speed read this"
          message={title ? describeError(error) : 'This document has been deleted.'}
        >
          <Button label="Go back" onPress={goBack} />
        </StateView>
      ) : (
        <StateView isLoading title="Preparing the text…" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  flashArea: { flex: 1, paddingHorizontal: SPACING.xl },
  // Fixed shares keep the flash still when the sentence appears beneath it.
  above: { flex: 1 },
  below: { flexGrow: 1, flexBasis: 64, overflow: 'hidden', paddingTop: SPACING.lg },
  controls: { gap: SPACING.lg, paddingHorizontal: SPACING.md },
  sideControls: { width: 340, justifyContent: 'flex-end' },
});
