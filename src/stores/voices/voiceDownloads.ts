import pLimit from 'p-limit';
import { create } from 'zustand';
import { UserError, describeError } from '../../domain/errors';
import { VOICE_ENGINES, selectSupportedVoices, type Voice } from '../../domain/voices';
import { ApiError, sendRequest } from '../../services/api/client';
import { getServices } from '../../services/Services';
import { downloadFile, type Download } from '../transfers';
import { getEnginePath, getVoicePath, removeUnusedVoiceFiles, storedVoices } from './storedVoices';

export type VoiceDownload =
  | { state: 'waiting' }
  | { state: 'downloading'; byteCount: number; totalBytes: number }
  | { state: 'failed'; message: string };

/** The downloads of this run, by voice id. An incomplete stored voice with no entry is paused. */
export const useVoiceDownloads = create<Record<string, VoiceDownload | undefined>>(() => ({}));

/** Voices share their engine's file, so downloads and its removal take turns. */
const runInTurn = pLimit(1);
const activeDownloads = new Map<string, { controller: AbortController; completion: Promise<void> }>();

type VerifiedDownload = Pick<Download, 'path' | 'sizeBytes' | 'requestPart'> & { sha256: string };

function setDownload(voiceId: string, download: VoiceDownload | undefined): void {
  useVoiceDownloads.setState({ [voiceId]: download });
}

export async function fetchVoiceCatalog(): Promise<Voice[]> {
  const { data } = await sendRequest((api) => api.GET('/voices'), null);
  return selectSupportedVoices(data.voices);
}

async function listMissingFiles(voice: Voice): Promise<VerifiedDownload[]> {
  const { id: voiceId, engine } = voice;
  const required: VerifiedDownload[] = [
    {
      ...VOICE_ENGINES[engine],
      path: getEnginePath(engine),
      requestPart: (options) => (api) =>
        api.GET('/voice-engines/{engine}/file', { params: { path: { engine } }, ...options }),
    },
    {
      sizeBytes: voice.sizeBytes,
      sha256: voice.sha256,
      path: getVoicePath(voice),
      requestPart: (options) => (api) =>
        api.GET('/voices/{voiceId}/file', { params: { path: { voiceId } }, ...options }),
    },
  ];
  const sizes = await Promise.all(required.map(({ path }) => getServices().files.getSize(path)));
  return required.filter(({ sizeBytes }, index) => sizes[index] !== sizeBytes);
}

async function downloadVerifiedFile({ sha256, path, ...download }: VerifiedDownload & Download): Promise<void> {
  const { files } = getServices();
  const partialPath = `${path}.partial`;
  await downloadFile({ ...download, path: partialPath });
  if ((await files.hashFile(partialPath)) !== sha256) {
    await files.removePath(partialPath);
    throw new UserError('The download was damaged, so we removed it. Please try again.');
  }
  await files.movePath(partialPath, path);
}

async function installVoice(voice: Voice, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  await removeUnusedVoiceFiles();
  const missingFiles = await listMissingFiles(voice);
  const totalBytes = missingFiles.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let completedBytes = 0;
  for (const file of missingFiles) {
    const onProgress = (byteCount: number): void => {
      if (!signal.aborted)
        setDownload(voice.id, { state: 'downloading', byteCount: completedBytes + byteCount, totalBytes });
    };
    await downloadVerifiedFile({ ...file, signal, onProgress });
    completedBytes += file.sizeBytes;
  }
  if (!signal.aborted) await storedVoices.putRows([{ ...voice, engineSha256: VOICE_ENGINES[voice.engine].sha256 }]);
}

function describeDownloadError(error: unknown): string {
  if (!(error instanceof ApiError)) return describeError(error);
  if (error.code === 'not_found') return 'This voice is no longer available.';
  const needsPremium = error.status === 401 || error.status === 403;
  return needsPremium ? 'Downloading voices needs Premium.' : describeError(error);
}

/** Starts, resumes or retries a download. It never rejects: a failure becomes the download's state. */
export function downloadVoice(voice: Voice): Promise<void> {
  const existing = activeDownloads.get(voice.id);
  if (existing) return existing.completion;
  const controller = new AbortController();
  const { signal } = controller;
  const endDownload = (download: VoiceDownload | undefined): void => {
    if (signal.aborted) return;
    activeDownloads.delete(voice.id);
    setDownload(voice.id, download);
  };

  setDownload(voice.id, { state: 'waiting' });
  const completion = storedVoices
    .putRows([{ ...voice, engineSha256: null }])
    .then(() => runInTurn(() => installVoice(voice, signal)))
    .then(
      () => endDownload(undefined),
      (error: unknown) => endDownload({ state: 'failed', message: describeDownloadError(error) }),
    );
  activeDownloads.set(voice.id, { controller, completion });
  return completion;
}

/** Stops a download and keeps what has arrived. */
export function pauseVoiceDownload(voiceId: string): void {
  activeDownloads.get(voiceId)?.controller.abort();
  activeDownloads.delete(voiceId);
  setDownload(voiceId, undefined);
}

/** Cancels a download or deletes a voice. The engine goes with its last voice. */
export async function deleteVoice(voiceId: string): Promise<void> {
  pauseVoiceDownload(voiceId);
  await storedVoices.removeRows([voiceId]);
  await runInTurn(removeUnusedVoiceFiles);
}
