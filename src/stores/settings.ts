import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { settingRecordSchema, type SettingRecord } from '../domain/records';
import { THEME_PREFERENCES, settingsSchema, type Settings } from '../domain/settings';
import { createCollection } from './storage/createCollection';
import { createLocalValue } from './storage/createLocalValue';
import { reportError } from './toasts';

export const settingRecords = createCollection('setting', settingRecordSchema);

/** The theme chosen in onboarding is only this device's default, so it never overwrites a synced setting. */
export const onboardingTheme = createLocalValue('onboardingTheme', z.enum(THEME_PREFERENCES), 'auto');

export const hasFinishedOnboarding = createLocalValue('hasFinishedOnboarding', z.boolean(), false);

function resolveSetting<Key extends keyof Settings>(key: Key, record: SettingRecord | undefined): Settings[Key] {
  const value = record ? record.value : key === 'theme' ? onboardingTheme.get() : undefined;
  return settingsSchema.shape[key].parse(value) as Settings[Key];
}

function subscribeToSettings(listener: () => void): () => void {
  const subscriptions = [settingRecords.subscribe(listener), onboardingTheme.subscribe(listener)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function getSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return resolveSetting(key, settingRecords.get(key));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSyncExternalStore(subscribeToSettings, () => getSetting(key));
}

export function setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void {
  if (settingRecords.get(key)?.value !== value) settingRecords.save({ id: key, value }).catch(reportError);
}
