import type { Voice } from '../../domain/voices';
import { getServices } from '../../services/Services';
import { getVoicePath } from './storedVoices';
import { synthesizeClip, type Clip } from './synthesizer';

/** iOS suspends the engine when the screen locks, so this much speech is made in advance. */
const BUFFER_SECONDS = 30 * 60;
/** Refilling waits until the buffer falls to this, so that the engine starts once for many clips. */
const REFILL_SECONDS = 25 * 60;
/** The buffer, and some played speech for going back: 67 MB of 16 kHz audio. */
const CAPACITY_SECONDS = 35 * 60;

interface Lookahead {
  voice: Voice;
  readNextText: () => Promise<string | null>;
  /** The keys of the current clip and those after it, in speaking order. */
  bufferedKeys: string[];
  /** Texts that were spoken before the lookahead reached them. */
  passedKeys: Set<string>;
  isFilling: boolean;
}

function createKey(voice: Voice, text: string): string {
  return `${getVoicePath(voice)} ${text}`;
}

/** Synthesised speech in temporary files, kept ahead of playback and bounded by its duration. */
export class ClipCache {
  /** In order of insertion, which is the order of eviction. */
  private readonly clips = new Map<string, Clip>();
  private readonly pendingClips = new Map<string, Promise<Clip>>();
  private lookahead: Lookahead | null = null;

  findClip(voice: Voice, text: string): Clip | undefined {
    return this.clips.get(createKey(voice, text));
  }

  async loadClip(voice: Voice, text: string): Promise<Clip> {
    const key = createKey(voice, text);
    const known = this.clips.get(key) ?? this.pendingClips.get(key);
    if (known) return known;
    const pending = synthesizeClip(voice, text)
      .then((clip) => this.storeClip(key, clip))
      .finally(() => this.pendingClips.delete(key));
    this.pendingClips.set(key, pending);
    return pending;
  }

  /** Replaces the texts to synthesise ahead. `advanceLookahead` starts the work. */
  startLookahead(voice: Voice, readNextText: Lookahead['readNextText']): void {
    this.lookahead = { voice, readNextText, bufferedKeys: [], passedKeys: new Set(), isFilling: false };
  }

  stopLookahead(): void {
    this.lookahead = null;
  }

  /** Records that playback has reached `text`, and refills the buffer when it is low and `canSynthesize`. */
  advanceLookahead(voice: Voice, text: string, canSynthesize: boolean): void {
    const { lookahead } = this;
    if (!lookahead) return;
    const key = createKey(voice, text);
    const index = lookahead.bufferedKeys.indexOf(key);
    if (index === -1) lookahead.passedKeys.add(key);
    else lookahead.bufferedKeys.splice(0, index);

    if (!canSynthesize || lookahead.isFilling || this.sumSeconds(lookahead.bufferedKeys) > REFILL_SECONDS) return;
    lookahead.isFilling = true;
    this.fillBuffer(lookahead)
      // The text that failed is tried again when its turn comes, and the next text resumes the filling.
      .catch(() => undefined)
      .finally(() => (lookahead.isFilling = false));
  }

  private async fillBuffer(lookahead: Lookahead): Promise<void> {
    while (this.sumSeconds(lookahead.bufferedKeys) < BUFFER_SECONDS) {
      const text = await lookahead.readNextText();
      if (text === null || lookahead !== this.lookahead) return;
      const key = createKey(lookahead.voice, text);
      if (lookahead.passedKeys.delete(key)) continue;
      lookahead.bufferedKeys.push(key);
      await this.loadClip(lookahead.voice, text);
    }
  }

  private sumSeconds(keys: Iterable<string>): number {
    let seconds = 0;
    for (const key of keys) seconds += this.clips.get(key)?.durationSeconds ?? 0;
    return seconds;
  }

  private async storeClip(key: string, clip: Clip): Promise<Clip> {
    this.clips.set(key, clip);
    let excessSeconds = this.sumSeconds(this.clips.keys()) - CAPACITY_SECONDS;
    const protectedKeys = new Set([key, ...(this.lookahead?.bufferedKeys ?? [])]);
    for (const [oldKey, oldClip] of this.clips) {
      if (excessSeconds <= 0) break;
      if (protectedKeys.has(oldKey)) continue;
      this.clips.delete(oldKey);
      excessSeconds -= oldClip.durationSeconds;
      await getServices().files.removePath(oldClip.path);
    }
    return clip;
  }
}
