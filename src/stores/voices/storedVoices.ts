import { z } from 'zod';
import { VOICE_ENGINES, voiceSchema, type Voice, type VoiceEngineName } from '../../domain/voices';
import { createTable } from '../storage/createTable';

export const ENGINE_DIRECTORY = 'voices/engines';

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

export function getVoiceDirectory(voiceId: string): string {
  return `voices/files/${voiceId}`;
}

/** A file has this name only after its hash is verified. */
export function getVoicePath({ id, sha256 }: Voice): string {
  return `${getVoiceDirectory(id)}/${sha256}`;
}

export function getEnginePath(engine: VoiceEngineName): string {
  return `${ENGINE_DIRECTORY}/${VOICE_ENGINES[engine].sha256}`;
}
