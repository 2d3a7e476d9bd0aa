import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../domain/formatting';
import { getLanguageName } from '../../domain/playback/languages';
import { getBaseLanguage } from '../../domain/playback/voices';
import type { Voice } from '../../domain/voices';
import { selectVoice } from '../../stores/listening';
import { voiceChoices } from '../../stores/playback/voiceChoices';
import { reportError } from '../../stores/toasts';
import { createSpeechVoice } from '../../stores/voices/offlineSpeech';
import { isVoiceReady, storedVoices } from '../../stores/voices/storedVoices';
import { deleteVoice, downloadVoice, pauseVoiceDownload, useVoiceDownloads } from '../../stores/voices/voiceDownloads';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import type { PreviewControls } from './usePreviewControls';
import { VoiceProgress } from './VoiceProgress';

interface VoiceCardProps {
  voice: Voice;
  isLocked: boolean;
  preview: PreviewControls;
  onDelete: () => void;
}

function VoiceButton(props: { voice: Voice; label: string; isMain?: boolean; onPress: () => void }): ReactElement {
  const { voice, label, isMain, onPress } = props;
  const styles = useStyles();
  return (
    <Button
      isCompact
      variant={isMain ? 'secondary' : 'plain'}
      label={label}
      accessibilityLabel={`${label} ${voice.name}`}
      style={[styles.action, !isMain && styles.minorAction]}
      onPress={onPress}
    />
  );
}

function UnfinishedActions({ voice }: { voice: Voice }): ReactElement {
  const state = useVoiceDownloads((downloads) => downloads[voice.id]?.state);
  return (
    <>
      <VoiceButton voice={voice} label="Cancel" onPress={() => deleteVoice(voice.id).catch(reportError)} />
      {state === 'waiting' || state === 'downloading' ? (
        <VoiceButton isMain voice={voice} label="Pause" onPress={() => pauseVoiceDownload(voice.id)} />
      ) : (
        <VoiceButton
          isMain
          voice={voice}
          label={state === 'failed' ? 'Retry' : 'Resume'}
          onPress={() => downloadVoice(voice)}
        />
      )}
    </>
  );
}

export function VoiceCard({ voice, isLocked, preview, onDelete }: VoiceCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const language = getBaseLanguage(voice.language);
  const speechVoice = createSpeechVoice(voice);
  const stored = storedVoices.useRow(voice.id);
  const download = useVoiceDownloads((downloads) => downloads[voice.id]);
  const isChosen = voiceChoices.useRow(language)?.voiceId === speechVoice.id;
  const isUsable = !isLocked && !!stored && isVoiceReady(stored);
  const isUnfinished = !isLocked && !!stored && !isUsable;
  const isPreviewing = preview.isPreviewing(voice);

  return (
    <Card role="group" aria-label={voice.name} style={styles.card}>
      <View style={styles.summary}>
        <IconButton
          icon={isPreviewing ? 'stop' : 'play'}
          label={isPreviewing ? `Stop preview of ${voice.name}` : `Preview ${voice.name}`}
          size={20}
          color={colors.accent}
          disabled={!isUsable && !voice.hasSample}
          style={styles.preview}
          onPress={() => preview.togglePreview(voice, isUsable)}
        />
        <View style={styles.texts}>
          <View style={styles.name}>
            <Text variant="heading">{voice.name}</Text>
            {isUsable && (
              <Badge
                icon="checkmark"
                label={isChosen ? 'In use' : 'Downloaded'}
                tone={isChosen ? undefined : colors.article}
              />
            )}
            {isUnfinished && !download && <Badge icon="pause" label="Paused" tone={colors.gold} />}
          </View>
          <Text variant="detail" tone="textSecondary">
            {[voice.description, `${getLanguageName(language)} · ${formatFileSize(voice.sizeBytes)}`]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </View>
        {stored && !isUnfinished && (
          <IconButton
            icon="trash-outline"
            color={colors.textSecondary}
            label={`Delete ${voice.name}`}
            onPress={onDelete}
          />
        )}
        {isLocked && <Icon name="lock-closed-outline" size={20} color={colors.textSecondary} />}
        {!isLocked && !stored && (
          <IconButton
            icon="arrow-down-circle-outline"
            size={30}
            color={colors.accent}
            label={`Download ${voice.name}`}
            onPress={() => downloadVoice(voice)}
          />
        )}
      </View>
      {isUnfinished && download && <VoiceProgress name={voice.name} download={download} />}
      {isUnfinished && (
        <View style={styles.actions}>
          <UnfinishedActions voice={voice} />
        </View>
      )}
      {isUsable && !isChosen && (
        <Button
          isCompact
          variant="secondary"
          icon="headset-outline"
          label={`Listen with ${voice.name}`}
          onPress={() => selectVoice(speechVoice)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  preview: { borderRadius: RADII.pill, backgroundColor: colors.accentSoft },
  texts: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  action: { flex: 1 },
  minorAction: { backgroundColor: colors.muted },
  actions: { flexDirection: 'row', gap: SPACING.sm },
}));
