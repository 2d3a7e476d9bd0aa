import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { installServices, type Services } from './services/Services';

/** Each entry point calls it once, with its services. */
export function registerApp(services: Services): void {
  installServices(services);
  void preventAutoHideAsync();
  registerRootComponent(App);
}
