import { startListening } from '../../stores/listening';
import { navigation } from '../../stores/navigation';
import { enableSpeedReading } from '../../stores/speedBooks';
import { runWhenDownloaded } from '../../stores/sync/downloadSheet';

export function readDocument(documentId: string): void {
  runWhenDownloaded(documentId, () => navigation.navigate('Reader', { documentId }));
}

export function speedReadDocument(documentId: string): void {
  runWhenDownloaded(documentId, () =>
    enableSpeedReading(documentId, () => navigation.navigate('SpeedReader', { documentId })),
  );
}

export function listenToDocument(documentId: string): void {
  runWhenDownloaded(documentId, () => startListening(documentId));
}
