import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const ANDROID_MAX_INPUT_LENGTH = 4000;

const VOICES = Platform.select({
  ios: [
    { identifier: 'com.apple.speech.synthesis.voice.Albert', name: 'Albert', language: 'en-US', quality: 'Default' },
    { identifier: 'com.apple.voice.compact.en-US.Samantha', name: 'Samantha', language: 'en-US', quality: 'Default' },
  ],
  default: ['en-us-x-iob-network', 'en-us-x-sfg-local'].map((name) => ({
    identifier: name,
    name,
    language: 'en-US',
    quality: 'Enhanced',
  })),
});

/**
 * expo-speech's native module, as its Swift and Kotlin sources behave: utterances queue, Android has no pause, and a
 * call that native code rejects sends no event. A test drives the engine with `reachWord` and `finishUtterance`.
 */
export class ScriptedSpeechModule extends EventEmitter {
  maxSpeechInputLength = Platform.OS === 'android' ? ANDROID_MAX_INPUT_LENGTH : undefined;
  pause = Platform.OS === 'ios' ? async () => undefined : undefined;
  /** The utterances that the engine holds; the first is audible. */
  queue = [];
  spoken = [];
  emptyVoiceListCount = 0;
  reportsCompletionAfterStop = false;

  reset() {
    this.queue.splice(0).forEach(({ id }) => this.emit('Exponent.speakingStopped', { id }));
    Object.assign(this, { spoken: [], emptyVoiceListCount: 0, reportsCompletionAfterStop: false });
  }

  async getVoices() {
    return this.emptyVoiceListCount-- > 0 ? [] : VOICES;
  }

  async isSpeaking() {
    return this.queue.length > 0;
  }

  async speak(id, text, options) {
    const isVoiceUnknown = options.voice && !VOICES.some(({ identifier }) => identifier === options.voice);
    if (Platform.OS === 'android' ? text.length > ANDROID_MAX_INPUT_LENGTH : isVoiceUnknown) return;
    this.queue.push({ id, text });
    this.spoken.push({ text, rate: options.rate, voice: options.voice });
    await Promise.resolve();
    this.emit('Exponent.speakingStarted', { id });
  }

  async stop() {
    const stopped = this.queue.splice(0);
    await Promise.resolve();
    const eventName = this.reportsCompletionAfterStop ? 'Exponent.speakingDone' : 'Exponent.speakingStopped';
    stopped.forEach(({ id }) => this.emit(eventName, { id }));
  }

  reachWord(word: string) {
    const { id, text } = this.queue[0];
    this.emit('Exponent.speakingWillSayNextString', { id, charIndex: text.indexOf(word), charLength: word.length });
  }

  finishUtterance(eventName = 'Exponent.speakingDone') {
    this.emit(eventName, { id: this.queue.shift().id });
  }
}
