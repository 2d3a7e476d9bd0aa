import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { z } from 'zod';
import { UserError } from '../../domain/errors';
import { getLanguageName } from '../../domain/playback/languages';
import type { SpeechService, SpeechVoice } from '../../domain/playback/speech';
import { chooseDefaultVoice, getBaseLanguage } from '../../domain/playback/voices';
import { getServices } from '../../services/Services';
import { createTable } from '../storage/createTable';
import { withOfflineVoices } from '../voices/offlineSpeech';

/** The voice that the user chose for each language. The id is the language's ISO 639-1 code. */
export const voiceChoices = createTable('voiceChoice', z.object({ id: z.string(), voiceId: z.string() }));

const speechByDevice = new WeakMap<SpeechService, SpeechService>();

/** The device's voices and the downloaded ones. */
export function getSpeech(): SpeechService {
  const device = getServices().speech;
  if (!speechByDevice.has(device)) speechByDevice.set(device, withOfflineVoices(device));
  return speechByDevice.get(device)!;
}

export function getDeviceLocale(): { language: string; region: string | null } {
  const { languageTag, regionCode } = getLocales()[0];
  return { language: getBaseLanguage(languageTag), region: regionCode };
}

function describeVoiceSettings(): string {
  if (Platform.OS !== 'ios') return 'Settings › Accessibility › Text-to-speech output';
  const pageName = parseInt(Platform.Version, 10) >= 26 ? 'Read & Speak' : 'Spoken Content';
  return `Settings › Accessibility › ${pageName} › Voices`;
}

export function describeMissingEngine(): string {
  const missing =
    Platform.OS === 'ios' ? 'a voice' : 'a speech engine, such as Speech Services by Google, and choose it';
  return `This phone has no voices. Install ${missing} in ${describeVoiceSettings()}.`;
}

export function describeMissingVoice(language: string): string {
  return `No ${getLanguageName(language)} voice is installed. Add one in ${describeVoiceSettings()}, or choose another voice.`;
}

/** The user's voice for `language` while it is available, or else the default. Rejects with what to install. */
export async function resolveVoice(language: string): Promise<SpeechVoice> {
  const voices = await getSpeech().listVoices();
  if (voices.length === 0) throw new UserError(describeMissingEngine());
  const chosenId = voiceChoices.get(language)?.voiceId;
  const voice =
    voices.find(({ id }) => id === chosenId) ?? chooseDefaultVoice(voices, language, getDeviceLocale().region);
  if (voice) return voice;
  throw new UserError(describeMissingVoice(language));
}
