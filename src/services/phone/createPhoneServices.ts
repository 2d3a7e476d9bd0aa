import { firstPartyAds } from '../ads';
import { systemClock } from '../clock';
import type { Services } from '../Services';
import { systemPicker } from '../systemPicker';
import { EngineWebView } from './EngineWebView';
import { phoneFiles } from './files';
import { secureTokenStore } from './tokens';

export function createPhoneServices(apiUrl: string): Services {
  return {
    ads: firstPartyAds,
    apiUrl,
    clock: systemClock,
    EngineView: EngineWebView,
    files: phoneFiles,
    picker: systemPicker,
    tokens: secureTokenStore,
  };
}
