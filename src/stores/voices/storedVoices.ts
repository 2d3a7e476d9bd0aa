import { z } from 'zod';
import { VOICE_ENGINES, voiceSchema, type Voice, type VoiceEngineName } from '../../domain/voices';
import { getServices } from '../../services/Services';
import { createTable } from '../storage/createTable';

/** A file in it is named by its hash once that is verified, and has a suffix until then. */
const VOICE_DIRECTORY = 'voices';

const storedVoiceSchema = voiceSchema.extend({
  /** The hash of the engine that was verified with this voice, or null until both are downloaded. */
  engineSha256: z.string().nullable(),
});

export type StoredVoice = z.infer<typeof storedVoiceSchema>;

/** The voices on this device, from the start of their download. */
export const storedVoices = createTable('voice', storedVoiceSchema);

/** An update of the app that pins another engine makes a voice incomplete again. */
export function isVoiceReady({ engine, engineSha256 }: StoredVoice): boolean {
  return engineSha256 === VOICE_ENGINES[engine].sha256;
}

export function getVoicePath({ sha256 }: Voice): string {
  return `${VOICE_DIRECTORY}/${sha256}`;
}

export function getEnginePath(engine: VoiceEngineName): string {
  return `${VOICE_DIRECTORY}/${VOICE_ENGINES[engine].sha256}`;
}

/** Removes every file, whole or partial, that no stored voice needs. */
export async function removeUnusedVoiceFiles(): Promise<void> {
  const { files } = getServices();
  for (const name of await files.listNames(VOICE_DIRECTORY)) {
    const path = `${VOICE_DIRECTORY}/${name}`;
    const usedPaths = storedVoices.getAll().flatMap((voice) => [getVoicePath(voice), getEnginePath(voice.engine)]);
    if (!usedPaths.some((usedPath) => path.startsWith(usedPath))) await files.removePath(path);
  }
}
