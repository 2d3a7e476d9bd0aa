import { z } from 'zod';

/**
 * The engines that this version of the app can run. An engine is code, so its hash is pinned here and never taken
 * from the server. `engines/voice/synthesize.test.ts` checks it against the installed package.
 */
export const VOICE_ENGINES = {
  flite: { sizeBytes: 21_530_456, sha256: 'f975276f4f2a6de78613f197533aac2167d181b77020866d142d594bcc2a0e80' },
} as const;

export type VoiceEngineName = keyof typeof VOICE_ENGINES;

/** The id and the hash become parts of file names. */
export const voiceSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string(),
  description: z.string(),
  language: z.string(),
  engine: z.enum(Object.keys(VOICE_ENGINES) as VoiceEngineName[]),
  licence: z.string(),
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type Voice = z.infer<typeof voiceSchema>;

/** Keeps the catalogue's voices that this version of the app can speak. */
export function selectSupportedVoices(entries: readonly unknown[]): Voice[] {
  return entries.flatMap((entry) => voiceSchema.safeParse(entry).data ?? []);
}

/** The stored voices, which need no network, and then the rest of the catalogue; ordered by name. */
export function mergeVoices(storedVoices: readonly Voice[], catalog: readonly Voice[]): Voice[] {
  const others = catalog.filter(({ id }) => !storedVoices.some((stored) => stored.id === id));
  return [...storedVoices, ...others].sort((first, second) => first.name.localeCompare(second.name));
}
