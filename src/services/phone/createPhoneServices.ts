import { firstPartyAds } from '../ads';
import { systemClock } from '../clock';
import type { Services } from '../Services';
import { systemClipPlayer } from '../systemClipPlayer';
import { systemPicker } from '../systemPicker';
import { EngineWebView } from './EngineWebView';
import { phoneFiles } from './files';
import { createPhoneIncomingShares } from './incomingShares';
import { secureTokenStore } from './tokens';
import { phoneUploader } from './uploads';

export function createPhoneServices(apiUrl: string): Services {
  return {
    ads: firstPartyAds,
    apiUrl,
    clipPlayer: systemClipPlayer,
    clock: systemClock,
    EngineView: EngineWebView,
    files: phoneFiles,
    incomingShares: createPhoneIncomingShares(),
    picker: systemPicker,
    tokens: secureTokenStore,
    uploader: phoneUploader,
  };
}
