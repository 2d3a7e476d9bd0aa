import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { VoiceEngineMethods } from '../../src/domain/voiceEngine';
import { synthesizeSpeech } from './synthesize';

/** The Flite engine. Its WebAssembly program is not in this bundle: the app downloads it and uploads it here. */
export function createVoiceEngine(): VoiceEngineMethods {
  const uploadedParts: Uint8Array[] = [];
  let program: WebAssembly.Module | null = null;
  let voice: Uint8Array | null = null;
  let audio: Uint8Array = new Uint8Array();

  const takeUpload = (): Uint8Array<ArrayBuffer> => concatBytes(...uploadedParts.splice(0)) as Uint8Array<ArrayBuffer>;

  return {
    appendUpload(base64) {
      uploadedParts.push(toByteArray(base64));
    },
    async loadEngine() {
      program = await WebAssembly.compile(takeUpload());
    },
    loadVoice() {
      voice = takeUpload();
    },
    async synthesize(text) {
      if (!program || !voice) throw new Error('loadEngine and loadVoice must precede synthesize');
      const speech = await synthesizeSpeech(program, voice, text);
      audio = speech.audio;
      return { durationSeconds: speech.durationSeconds, words: speech.words, byteCount: audio.length };
    },
    readAudio: ({ offset, length }) => fromByteArray(audio.subarray(offset, offset + length)),
  };
}
