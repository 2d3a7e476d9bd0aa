import { firstPartyAds } from '../ads';
import { systemClock } from '../clock';
import { createSocketPush } from '../push';
import type { Services } from '../Services';
import { systemPicker } from '../systemPicker';
import { phoneAudio } from './audio';
import { EngineWebView } from './EngineWebView';
import { phoneFiles, removePickerCopies } from './files';
import { createPhoneIncomingShares } from './incomingShares';
import { createDeviceSpeech } from './speech';
import { NativePdfPage } from './NativePdfPage';
import { phoneShareSheet } from './shareSheet';
import { phoneStoreClient } from './storeClient';
import { secureTokenStore } from './tokens';
import { phoneUploader } from './uploads';

export function createPhoneServices(apiUrl: string): Services {
  removePickerCopies().catch(console.warn);
  return {
    ads: firstPartyAds,
    apiUrl,
    audio: phoneAudio,
    clock: systemClock,
    EngineView: EngineWebView,
    files: phoneFiles,
    incomingShares: createPhoneIncomingShares(),
    picker: systemPicker,
    speech: createDeviceSpeech(),
    PdfPageView: NativePdfPage,
    shareSheet: phoneShareSheet,
    push: createSocketPush(),
    storeClient: phoneStoreClient,
    tokens: secureTokenStore,
    uploader: phoneUploader,
  };
}
