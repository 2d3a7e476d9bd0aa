import { UserError } from '../../domain/errors';
import { FlowSequence } from '../../domain/playback/FlowSequence';
import { detectTextLanguage } from '../../domain/playback/languages';
import type { PlayerStatus } from '../../domain/playback/Player';
import type { SpeechVoice } from '../../domain/playback/speech';
import { SpeechPlayer } from '../../domain/playback/SpeechPlayer';
import { createUtterances } from '../../domain/playback/utterances';
import type { AudioSession } from '../../services/audio';
import { getServices } from '../../services/Services';
import { documents } from '../documents';
import { openLimitSheet, runWithAllowance } from '../limitSheet';
import { getSetting } from '../settings';
import { useListening, useSpokenMark } from './listeningState';
import { PlaybackRecorder } from './PlaybackRecorder';
import { loadPlaybackStart } from './playbackText';
import { getDeviceLocale, getSpeech, resolveVoice } from './voiceChoices';

const ENGINE_FAILURE_MESSAGE = 'This voice couldn’t speak. Try again, or choose another voice.';
const AUDIO_FAILURE_MESSAGE = 'Audio isn’t available right now. If you’re on a call, try again afterwards.';

interface OpenedParts {
  player: SpeechPlayer;
  recorder: PlaybackRecorder;
  audio: AudioSession;
  language: string;
}

/** Listening to one document: joins the player to the audio session, the allowance and the listening state. */
export class ListeningSession {
  private readonly closing = new AbortController();
  private parts: OpenedParts | null = null;
  private voice: SpeechVoice | null = null;
  private voiceRequestCount = 0;

  constructor(private readonly documentId: string) {}

  get player(): SpeechPlayer | undefined {
    return this.parts?.player;
  }

  async open(requestedIndex: number | undefined): Promise<void> {
    const { documentId } = this;
    const { signal } = this.closing;
    const { text, flowOptions, wordIndex } = await loadPlaybackStart(documentId, requestedIndex, signal);
    const language = await detectTextLanguage(text, getDeviceLocale().language);
    if (signal.aborted) return;
    const audio = await getServices().audio.openSession(documents.get(documentId)?.title ?? '', {
      onPlayingChange: (isPlaying) => this.followSystem(isPlaying),
      onTick: () => this.tick(),
    });
    if (signal.aborted) return audio.close();

    const recorder = new PlaybackRecorder(documentId, text, 'listen', wordIndex);
    const player = new SpeechPlayer(getSpeech(), new FlowSequence(text, flowOptions, createUtterances), {
      onStatus: (status, error) => this.followPlayer(status, error),
      onWordsPassed: (wordCount) => recorder.addWords(wordCount),
      onPosition: ({ wordIndex: spokenIndex, page, sentence }, isWordMarked) => {
        useSpokenMark.setState({ mark: { documentId, wordIndex: spokenIndex, page, sentence, isWordMarked } });
        recorder.moveTo(spokenIndex);
        this.tick();
      },
    });
    this.parts = { player, recorder, audio, language };
    useListening.setState({ language });
    player.seek(wordIndex);
    await this.applyVoice();
  }

  resume(): void {
    runWithAllowance('ttsSeconds', () => {
      const { status, sleepTime } = useListening.getState();
      if (this.closing.signal.aborted || status === 'playing') return;
      const isSleepTimePast = sleepTime !== null && sleepTime <= getServices().clock.getTime();
      useListening.setState({ status: 'loading', failureMessage: null, sleepTime: isSleepTimePast ? null : sleepTime });
      void this.applyVoice();
    });
  }

  pause(): void {
    if (useListening.getState().status === 'loading') this.followPlayer('paused');
    else this.player?.pause();
  }

  /** Finds the voice again, since voices can be installed, removed or chosen at any time, and plays if that is pending. */
  async applyVoice(): Promise<void> {
    if (!this.parts) return;
    const requestCount = (this.voiceRequestCount += 1);
    const isCurrent = (): boolean => requestCount === this.voiceRequestCount && this.parts !== null;
    const isPlayRequested = (): boolean => ['loading', 'playing'].includes(useListening.getState().status);
    try {
      const voice = await resolveVoice(this.parts.language);
      if (!isCurrent()) return;
      this.voice = voice;
      useListening.setState({ voiceId: voice.id });
      if (isPlayRequested()) this.play();
    } catch (error) {
      if (isCurrent() && isPlayRequested()) this.fail(error);
    }
  }

  /** Speaks from the current word, with the current voice and rate. */
  play(): void {
    if (!this.parts || !this.voice) return;
    const { player, audio, language } = this.parts;
    try {
      audio.play();
    } catch {
      return this.fail(new UserError(AUDIO_FAILURE_MESSAGE));
    }
    player.setOptions({ voice: this.voice, language, rate: getSetting('speechRate') });
    player.play();
  }

  close(): void {
    this.closing.abort();
    this.parts?.player.close();
    this.parts?.recorder.stop();
    this.parts?.audio.close();
    this.parts = null;
  }

  private fail(error: unknown): void {
    this.player?.pause();
    this.followPlayer('failed', error);
  }

  private followSystem(isPlaying: boolean): void {
    if (!isPlaying) return this.pause();
    this.resume();
    // With no allowance left, the lock screen must show paused again.
    if (!['loading', 'playing'].includes(useListening.getState().status)) this.parts?.audio.pause();
  }

  private followPlayer(status: PlayerStatus, error?: unknown): void {
    if (status === 'playing') {
      this.parts?.recorder.start(() => {
        this.pause();
        openLimitSheet('ttsSeconds', () => this.resume());
      });
    } else {
      this.parts?.recorder.stop(status === 'finished');
      this.parts?.audio.pause();
    }
    const message = error instanceof UserError ? error.message : ENGINE_FAILURE_MESSAGE;
    useListening.setState({ status, failureMessage: status === 'failed' ? message : null });
  }

  private tick(): void {
    this.parts?.recorder.tick();
    const { status, sleepTime } = useListening.getState();
    if (status !== 'playing' || sleepTime === null || getServices().clock.getTime() < sleepTime) return;
    useListening.setState({ sleepTime: null });
    this.pause();
  }
}
