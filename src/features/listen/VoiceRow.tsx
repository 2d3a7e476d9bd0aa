import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { getLanguageName } from '../../domain/playback/languages';
import type { SpeechVoice } from '../../domain/playback/speech';
import { getBaseLanguage, getRegion } from '../../domain/playback/voices';
import { startVoicePreview, stopVoicePreview, useVoicePreview } from '../../stores/playback/voicePreview';
import { useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

function describeVoice({ language, source, quality, needsNetwork }: SpeechVoice): string {
  const region = getRegion(language)?.replace('GB', 'UK');
  return [
    `${getLanguageName(getBaseLanguage(language))}${region ? ` (${region})` : ''}`,
    source === 'downloaded' && 'Downloaded',
    source === 'device' && quality === 'enhanced' && 'Enhanced',
    needsNetwork && 'Sends the text online',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface VoiceRowProps {
  voice: SpeechVoice;
  /** The row's number in its list, from 1. */
  number: number;
  isChosen: boolean;
  onChoose: () => void;
}

export function VoiceRow({ voice, number, isChosen, onChoose }: VoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const isPreviewing = useVoicePreview(({ voiceId }) => voiceId === voice.id);
  // Android names a voice by its identifier, such as en-gb-x-gba-local.
  const name = voice.name === voice.id && /^[a-z]{2,3}[-_]/.test(voice.id) ? `Voice ${number}` : voice.name;
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPreviewing ? 'stop' : 'volume-medium-outline'}
        label={isPreviewing ? `Stop the preview of ${name}` : `Preview ${name}`}
        size={isPreviewing ? 16 : 22}
        color={isPreviewing ? colors.textOnAccent : colors.accent}
        style={[styles.preview, { backgroundColor: isPreviewing ? colors.accent : colors.accentSoft }]}
        onPress={() => (isPreviewing ? stopVoicePreview() : void startVoicePreview(voice))}
      />
      <View style={styles.choice}>
        <Row title={name} detail={describeVoice(voice)} isChosen={isChosen} onPress={onChoose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  preview: { borderRadius: RADII.pill },
  choice: { flex: 1 },
});
