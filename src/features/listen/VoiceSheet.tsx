import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Notice, StateView } from '../../components/StateView';
import { getLanguageName } from '../../domain/playback/languages';
import type { SpeechVoice } from '../../domain/playback/speech';
import { getBaseLanguage, sortVoices } from '../../domain/playback/voices';
import { resumeListening, selectVoice, useListening } from '../../stores/listening';
import { navigation } from '../../stores/navigation';
import {
  describeMissingEngine,
  describeMissingVoice,
  getDeviceLocale,
  getSpeech,
} from '../../stores/playback/voiceChoices';
import { stopVoicePreview } from '../../stores/playback/voicePreview';
import { VoiceRow } from './VoiceRow';

function LanguageList(props: {
  voices: SpeechVoice[];
  chosen: string;
  onChoose: (code: string) => void;
}): ReactElement {
  const codes = [...new Set(props.voices.map((voice) => getBaseLanguage(voice.language)))];
  codes.sort((first, second) => getLanguageName(first).localeCompare(getLanguageName(second)));
  return (
    <View role="radiogroup" aria-label="Language">
      {codes.map((code) => (
        <Row
          key={code}
          title={getLanguageName(code)}
          isChosen={code === props.chosen}
          onPress={() => props.onChoose(code)}
        />
      ))}
    </View>
  );
}

function VoiceList({ voices, onClose }: { voices: SpeechVoice[]; onClose: () => void }): ReactElement {
  const voiceId = useListening((state) => state.voiceId);
  const documentLanguage = useListening((state) => state.language) ?? getDeviceLocale().language;
  const [language, setLanguage] = useState(() =>
    getBaseLanguage(voices.find(({ id }) => id === voiceId)?.language ?? documentLanguage),
  );
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const shownVoices = sortVoices(
    voices.filter((voice) => getBaseLanguage(voice.language) === language),
    getDeviceLocale().region,
  );

  function chooseLanguage(code: string): void {
    setLanguage(code);
    setIsChoosingLanguage(false);
  }

  function chooseVoice(voice: SpeechVoice): void {
    selectVoice(voice, documentLanguage);
    if (useListening.getState().status === 'failed') resumeListening();
    onClose();
  }

  function showMoreVoices(): void {
    onClose();
    navigation.navigate('Voices');
  }

  if (isChoosingLanguage) return <LanguageList voices={voices} chosen={language} onChoose={chooseLanguage} />;
  return (
    <View>
      <Row
        icon="language-outline"
        title="Language"
        value={getLanguageName(language)}
        onPress={() => setIsChoosingLanguage(true)}
      />
      <Row icon="cloud-download-outline" title="More voices" value="Premium" onPress={showMoreVoices} />
      {shownVoices.length === 0 ? <Notice message={describeMissingVoice(language)} /> : <Divider />}
      {shownVoices.map((voice, index) => (
        <VoiceRow
          key={voice.id}
          voice={voice}
          number={index + 1}
          isChosen={voice.id === voiceId}
          onChoose={() => chooseVoice(voice)}
        />
      ))}
    </View>
  );
}

/** Mounted at each opening, so that it lists voices installed since the last one. */
function VoicePicker({ onClose }: { onClose: () => void }): ReactElement {
  const {
    data: voices,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['speechVoices'],
    queryFn: () => getSpeech().listVoices(),
    networkMode: 'always',
    staleTime: 0,
  });
  if (voices?.length) return <VoiceList voices={voices} onClose={onClose} />;
  if (isFetching) return <StateView isLoading title="Looking for voices…" />;
  return (
    <StateView icon="mic-off-outline" title="No voices found" message={describeMissingEngine()}>
      <Button label="Look again" onPress={() => void refetch()} />
    </StateView>
  );
}

export function VoiceSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  useEffect(() => (isOpen ? stopVoicePreview : undefined), [isOpen]);
  return (
    <Sheet isOpen={isOpen} title="Voice" onClose={onClose}>
      <VoicePicker onClose={onClose} />
    </Sheet>
  );
}
