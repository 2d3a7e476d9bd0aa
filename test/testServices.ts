import AsyncStorage from '@react-native-async-storage/async-storage';
import { installServices, type Services } from '../src/services/Services';
import { ensureDeviceId } from '../src/stores/device';
import { queryClient } from '../src/stores/queryClient';
import { loadStorage } from '../src/stores/storage/snapshot';
import { dismissToast } from '../src/stores/toasts';
import { createMemoryFiles } from './memoryFiles';

// Garbage collection timers would keep Jest running.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

/** Forgets everything in memory and reads the storage again, as a new start of the app does. */
export async function restartStores() {
  queryClient.clear();
  dismissToast();
  await loadStorage();
  await ensureDeviceId();
}

/** A fresh install on in-memory services. The clock follows `Date` and `performance`, so Jest's fake timers drive it. */
export async function installTestServices(overrides: Partial<Services> = {}) {
  const tokens = new Map<string, string>();
  const services = {
    apiUrl: 'http://api.invalid',
    clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now(), getTimeZone: () => 'UTC' },
    EngineView: () => null,
    files: createMemoryFiles(),
    picker: { pickPdfs: async () => [] },
    tokens: {
      getToken: async (name) => tokens.get(name) ?? null,
      setToken: async (name, token) => void tokens.set(name, token),
      deleteToken: async (name) => void tokens.delete(name),
    },
    ...overrides,
  } as Services & { files: ReturnType<typeof createMemoryFiles> };
  installServices(services);
  await AsyncStorage.clear();
  await restartStores();
  return services;
}
