import { z } from 'zod';

/**
 * The engines that this version of the app can run. An engine is code, so its hash is pinned here and never taken
 * from the server. `engines/voice/synthesize.test.ts` checks it against the installed package.
 */
export const VOICE_ENGINES = {
  flite: { sizeBytes: 21_530_456, sha256: 'f975276f4f2a6de78613f197533aac2167d181b77020866d142d594bcc2a0e80' },
} as const;

export type VoiceEngineName = keyof typeof VOICE_ENGINES;

/** The id becomes part of a URL, and the hash a file name. */
export const voiceSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string(),
  description: z.string(),
  language: z.string(),
  engine: z.enum(Object.keys(VOICE_ENGINES) as VoiceEngineName[]),
  licence: z.string(),
  /** The server has a recording of the voice, for a preview before the download. */
  hasSample: z.boolean(),
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type Voice = z.infer<typeof voiceSchema>;

/** Keeps the catalogue's voices that this version of the app can speak. */
export function selectSupportedVoices(entries: readonly unknown[]): Voice[] {
  return entries.flatMap((entry) => voiceSchema.safeParse(entry).data ?? []);
}

/**
 * Lists each voice once, by name. A ready voice is described by its stored entry, which matches its file. An
 * unfinished one takes the catalogue's entry when there is one, because the server's file may have changed.
 */
export function mergeVoices(stored: readonly Voice[], catalog: readonly Voice[], ready: readonly Voice[]): Voice[] {
  const voicesById = new Map([...stored, ...catalog, ...ready].map((voice) => [voice.id, voice]));
  return [...voicesById.values()].sort((first, second) => first.name.localeCompare(second.name));
}
