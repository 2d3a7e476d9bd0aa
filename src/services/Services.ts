import type { ComponentType } from 'react';
import type { SpeechService } from '../domain/playback/speech';
import type { AdService } from './ads';
import type { AudioService } from './audio';
import type { Clock } from './clock';
import type { EngineViewProps } from './engineHost';
import type { FileService } from './files';
import type { IncomingShareService } from './incomingShares';
import type { PdfPageViewProps } from './pdfPageView';
import type { PickerService } from './picker';
import type { ShareSheetService } from './shareSheet';
import type { PushService } from './push';
import type { StoreClient } from './storeClient';
import type { TokenStore } from './tokens';
import type { FileUploader } from './uploads';

/** Everything that needs a stand-in away from a phone. Each entry point builds one and hands it to `registerApp`. */
export interface Services {
  ads: AdService;
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  audio: AudioService;
  clock: Clock;
  EngineView: ComponentType<EngineViewProps>;
  files: FileService;
  incomingShares: IncomingShareService;
  picker: PickerService;
  speech: SpeechService;
  PdfPageView: ComponentType<PdfPageViewProps>;
  shareSheet: ShareSheetService;
  push: PushService;
  /** Null in a build without the billing module. */
  storeClient: StoreClient | null;
  tokens: TokenStore;
  uploader: FileUploader;
}

let installedServices: Services | null = null;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}
