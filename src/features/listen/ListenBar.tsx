import { useEffect, useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFloatingBarSpace } from '../../components/bottomInset';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PlayButton } from '../../components/PlayButton';
import { Notice } from '../../components/StateView';
import { useIsLandscapePhone } from '../../components/useIsLandscapePhone';
import {
  pauseListening,
  resumeListening,
  skipToNextSentence,
  skipToPreviousSentence,
  stopListening,
  useListening,
  type ListeningStatus,
} from '../../stores/listening';
import { useSetting } from '../../stores/settings';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { CONTENT_MAX_WIDTH, FLOATING_SHADOW, RADII, SPACING } from '../../theme/tokens';
import { ListenProgress, ListenSummary } from './ListenSummary';
import { RateSheet, formatRate } from './RateSheet';
import { SleepTimer } from './SleepTimer';
import { useIsOnTabs } from './useIsOnTabs';
import { VoiceSheet } from './VoiceSheet';

const BAR_MARGIN = SPACING.sm;
const BAR_MAX_WIDTH = 480;
/** Below this width, in points at normal text size, the voice button is only an icon. */
const LABELLED_VOICE_WIDTH = 360;

type OpenStatus = Exclude<ListeningStatus, 'idle'>;
type SheetName = 'rate' | 'voice';

function ListenControls({
  status,
  onOpenSheet,
}: {
  status: OpenStatus;
  onOpenSheet: (sheet: SheetName) => void;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const rate = formatRate(useSetting('speechRate'));
  return (
    <View style={styles.controls}>
      <View style={styles.start}>
        <Chip
          label={rate}
          accessibilityLabel={`Speed, ${rate}`}
          style={styles.rate}
          onPress={() => onOpenSheet('rate')}
        />
      </View>
      <IconButton icon="play-back" label="Previous sentence" onPress={skipToPreviousSentence} />
      <PlayButton
        status={status}
        size={52}
        onPress={status === 'playing' || status === 'loading' ? pauseListening : resumeListening}
      />
      <IconButton
        icon="play-forward"
        label="Next sentence"
        disabled={status === 'finished'}
        onPress={skipToNextSentence}
      />
      <View style={styles.end}>
        {width / fontScale >= LABELLED_VOICE_WIDTH ? (
          <Chip label="Voice" icon="mic-outline" onPress={() => onOpenSheet('voice')} />
        ) : (
          <IconButton label="Voice" icon="mic-outline" color={colors.accent} onPress={() => onOpenSheet('voice')} />
        )}
      </View>
    </View>
  );
}

function OpenListenBar(props: { documentId: string; status: OpenStatus; dockSpace: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + (useIsOnTabs() ? props.dockSpace : 0) + BAR_MARGIN;
  const failureMessage = useListening((state) => state.failureMessage);
  const isSingleRow = useIsLandscapePhone();
  // A rotation remounts the controls, so their sheets are kept here.
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);
  useEffect(() => () => useFloatingBarSpace.setState(0), []);

  return (
    <View style={[styles.layer, { bottom, left: insets.left, right: insets.right }]}>
      <View
        role="toolbar"
        aria-label="Listening"
        style={[styles.bar, isSingleRow && styles.wideBar]}
        onLayout={({ nativeEvent }) => useFloatingBarSpace.setState(nativeEvent.layout.height + BAR_MARGIN)}
      >
        <View style={styles.header}>
          <ListenSummary documentId={props.documentId} />
          {isSingleRow && (
            <View style={styles.inlineControls}>
              <ListenControls status={props.status} onOpenSheet={setSheet} />
            </View>
          )}
          <SleepTimer />
          <IconButton
            icon="close"
            label="Stop listening"
            size={20}
            color={colors.textSecondary}
            onPress={stopListening}
          />
        </View>
        <ListenProgress documentId={props.documentId} />
        {!!failureMessage && <Notice isError message={failureMessage} />}
        {!isSingleRow && <ListenControls status={props.status} onOpenSheet={setSheet} />}
      </View>
      <RateSheet isOpen={sheet === 'rate'} onClose={closeSheet} />
      <VoiceSheet isOpen={sheet === 'voice'} onClose={closeSheet} />
    </View>
  );
}

/** The player that floats over every screen while a document is being read aloud. `dockSpace` applies on the tabs. */
export function ListenBar({ dockSpace }: { dockSpace: number }): ReactElement | null {
  const documentId = useListening((state) => state.documentId);
  const status = useListening((state) => state.status);
  if (!documentId || status === 'idle') return null;
  return <OpenListenBar documentId={documentId} status={status} dockSpace={dockSpace} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', alignItems: 'center', paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: BAR_MAX_WIDTH,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.player,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  wideBar: { maxWidth: CONTENT_MAX_WIDTH - 2 * SPACING.lg, paddingBottom: SPACING.xs },
  inlineControls: { width: 340 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  rate: { minWidth: 56 },
}));
