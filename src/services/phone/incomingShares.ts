import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import pLimit from 'p-limit';
import { AppState, Linking, Platform } from 'react-native';
import type { IncomingShare, IncomingShareService, ShareHandler } from '../incomingShares';
import type { ExternalFile } from '../picker';

const FILE_URI = /^(?:file|content):/i;
const PDF_EXTENSION = /\.pdf$/i;
/** iOS gives "Open with" a copy in the app's inbox, which the app must remove. */
const IOS_INBOX_URI = /^file:.*[/-]Inbox\/[^/]+$/;

/** Android's document URIs end in an encoded path such as `primary:Download/report.pdf`; others end in an opaque id. */
function describeFile(uri: string): ExternalFile {
  const lastSegment = uri.replace(/[?#].*/, '').replace(/.*\//, '');
  // URLSearchParams tolerates the stray percent signs that decodeURIComponent throws on.
  const decodedPath = new URLSearchParams(`path=${lastSegment.replace(/[+&]/g, encodeURIComponent)}`).get('path')!;
  const name = decodedPath.replace(/.*\/|^\w+:(?! )/, '');
  return { uri, name: PDF_EXTENSION.test(name) ? name : '' };
}

async function readShare(payloads: SharePayload[]): Promise<IncomingShare> {
  const pdf = payloads.find(
    ({ shareType, mimeType, value }) =>
      shareType === 'file' && (mimeType === 'application/pdf' || PDF_EXTENSION.test(value)),
  );
  if (!pdf) {
    const texts = ['url', 'text'].flatMap((type) => payloads.filter(({ shareType }) => shareType === type));
    return texts.length > 0
      ? { kind: 'text', text: texts.map(({ value }) => value).join('\n') }
      : { kind: 'unsupported' };
  }
  const file = describeFile(pdf.value);
  // Resolving asks the provider for the name. It would also request a shared URL, so it runs only for a lone file.
  if (file.name === '' && payloads.length === 1) {
    const [resolved] = await getResolvedSharedPayloadsAsync().catch(() => []);
    file.name = resolved?.originalName ?? '';
  }
  return { kind: 'pdf', file };
}

async function deliverSharedPayloads(handleShare: ShareHandler): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  try {
    await handleShare(await readShare(payloads));
  } finally {
    // Clearing also deletes the shared files, so it comes last, and spares a share that has arrived meanwhile.
    if (getSharedPayloads()[0]?.value === payloads[0]!.value) clearSharedPayloads();
  }
}

async function deliverOpenedFile(uri: string, handleShare: ShareHandler): Promise<void> {
  await handleShare({ kind: 'pdf', file: describeFile(uri) });
  if (Platform.OS !== 'ios' || !IOS_INBOX_URI.test(uri)) return;
  const inboxCopy = new File(uri);
  if (inboxCopy.exists) inboxCopy.delete();
}

/** "Open with" arrives as a file URL. Share arrives as the app's own URL, with the content waiting in expo-sharing. */
export function createPhoneIncomingShares(): IncomingShareService {
  const runInOrder = pLimit(1);
  let hasReadInitialUrl = false;

  async function readInitialUrl(): Promise<string | null> {
    if (hasReadInitialUrl) return null;
    hasReadInitialUrl = true;
    return Linking.getInitialURL();
  }

  return {
    subscribe(handleShare) {
      const queueDelivery = (pendingUrl: Promise<string | null> | string | null): void => {
        runInOrder(async () => {
          const url = await pendingUrl;
          await (url && FILE_URI.test(url) ? deliverOpenedFile(url, handleShare) : deliverSharedPayloads(handleShare));
        }).catch(console.warn);
      };
      queueDelivery(readInitialUrl());
      const subscriptions = [
        Linking.addEventListener('url', ({ url }) => queueDelivery(url)),
        // iOS may refuse to let the share extension open the app, and the share then waits until the user does.
        AppState.addEventListener('change', (state) => state === 'active' && queueDelivery(null)),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
