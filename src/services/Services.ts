import type { ComponentType } from 'react';
import type { AdService } from './ads';
import type { Clock } from './clock';
import type { EngineViewProps } from './engineHost';
import type { FileService } from './files';
import type { PickerService } from './picker';
import type { TokenStore } from './tokens';

/** Everything that needs a stand-in away from a phone. Each entry point builds one and hands it to `registerApp`. */
export interface Services {
  ads: AdService;
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  EngineView: ComponentType<EngineViewProps>;
  files: FileService;
  picker: PickerService;
  tokens: TokenStore;
}

let installedServices: Services | null = null;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices');
  return installedServices;
}
