import { firstPartyAds } from '../ads';
import { systemClock } from '../clock';
import { createSocketPush } from '../push';
import type { Services } from '../Services';
import { systemClipPlayer } from '../systemClipPlayer';
import { systemPicker } from '../systemPicker';
import { phoneAudio } from './audio';
import { EngineWebView } from './EngineWebView';
import { phoneFiles } from './files';
import { createPhoneIncomingShares } from './incomingShares';
import { createDeviceSpeech } from './speech';
import { NativePdfPage } from './NativePdfPage';
import { phoneShareSheet } from './shareSheet';
import { secureTokenStore } from './tokens';
import { phoneUploader } from './uploads';

export function createPhoneServices(apiUrl: string): Services {
  return {
    ads: firstPartyAds,
    apiUrl,
    clipPlayer: systemClipPlayer,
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
    tokens: secureTokenStore,
    uploader: phoneUploader,
  };
}
