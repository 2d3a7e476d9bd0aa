import { startListening } from '../../stores/listening';
import { navigation } from '../../stores/navigation';
import { enableSpeedReading } from '../../stores/speedBooks';
import type { ReaderController } from './ReaderController';

/** Without `wordIndex`, it starts at the reading position. */
export async function speedReadFrom(reader: ReaderController, wordIndex?: number): Promise<void> {
  const { documentId } = reader;
  if (!reader.requireText()) return;
  await reader.pendingSave;
  enableSpeedReading(documentId, () => navigation.navigate('SpeedReader', { documentId, wordIndex }));
}

/** Without `wordIndex`, it starts at the reading position. */
export async function listenFrom(reader: ReaderController, wordIndex?: number): Promise<void> {
  if (!reader.requireText()) return;
  await reader.pendingSave;
  startListening(reader.documentId, wordIndex);
}
