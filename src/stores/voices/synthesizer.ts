import pLimit from 'p-limit';
import voiceEngineAsset from '../../../engines/voice/build/engine.html';
import { ENGINE_PAYLOAD_BYTES } from '../../domain/engineMessages';
import type { SpeechTimings, VoiceEngineMethods } from '../../domain/voiceEngine';
import { VOICE_ENGINES, type Voice } from '../../domain/voices';
import { TEMPORARY_DIRECTORY } from '../../services/files';
import { createId } from '../../services/ids';
import { getServices } from '../../services/Services';
import { EngineStoppedError, connectEngine, type EngineConnection } from '../engineConnections';
import { getEnginePath, getVoicePath } from './storedVoices';

/** Base64 turns three bytes into four characters. */
const PART_BYTES = (ENGINE_PAYLOAD_BYTES / 4) * 3;
/** Starting the engine means sending it 21 MB, so it outlives short gaps in the work. */
const IDLE_TIMEOUT_MS = 20_000;

/** A synthesised text. `path` is its WAV file. */
export interface Clip extends SpeechTimings {
  path: string;
}

interface Session {
  connection: EngineConnection<VoiceEngineMethods>;
  enginePath?: string;
  voicePath?: string;
}

const runInTurn = pLimit(1);
let session: Session | null = null;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

/** Unmounts the engine. The next synthesis starts it again. */
export function closeSynthesizer(): void {
  clearTimeout(idleTimer);
  session?.connection.close();
  session = null;
}

async function sendFile({ connection }: Session, path: string, sizeBytes: number): Promise<void> {
  for (let offset = 0; offset < sizeBytes; offset += PART_BYTES) {
    const length = Math.min(PART_BYTES, sizeBytes - offset);
    await connection.request('appendUpload', await getServices().files.readBase64(path, offset, length));
  }
}

async function openSession(voice: Voice): Promise<Session> {
  const current = (session ??= { connection: await connectEngine<VoiceEngineMethods>(voiceEngineAsset) });
  const enginePath = getEnginePath(voice.engine);
  if (current.enginePath !== enginePath) {
    await sendFile(current, enginePath, VOICE_ENGINES[voice.engine].sizeBytes);
    await current.connection.request('loadEngine', null);
    current.enginePath = enginePath;
  }
  const voicePath = getVoicePath(voice);
  if (current.voicePath !== voicePath) {
    await sendFile(current, voicePath, voice.sizeBytes);
    await current.connection.request('loadVoice', null);
    current.voicePath = voicePath;
  }
  return current;
}

async function writeClip(voice: Voice, text: string): Promise<Clip> {
  const { files } = getServices();
  const path = `${TEMPORARY_DIRECTORY}/speech/${createId()}.wav`;
  clearTimeout(idleTimer);
  try {
    const { connection } = await openSession(voice);
    const { byteCount, ...timings } = await connection.request('synthesize', text);
    for (let offset = 0; offset < byteCount; offset += PART_BYTES) {
      await files.appendBase64(path, await connection.request('readAudio', { offset, length: PART_BYTES }));
    }
    idleTimer = setTimeout(closeSynthesizer, IDLE_TIMEOUT_MS);
    return { ...timings, path };
  } catch (error) {
    // The engine may hold half of an upload.
    closeSynthesizer();
    await files.removePath(path);
    throw error;
  }
}

/** Synthesises `text` into a temporary file, after the earlier requests. It survives one loss of the engine. */
export function synthesizeClip(voice: Voice, text: string): Promise<Clip> {
  return runInTurn(() =>
    writeClip(voice, text).catch((error: unknown) => {
      if (error instanceof EngineStoppedError) return writeClip(voice, text);
      throw error;
    }),
  );
}
