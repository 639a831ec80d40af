import type { Language } from '@poluchka/domain';
import { useStore } from 'zustand';
import { createPersistentStore } from '../storage/createPersistentStore';

export interface Preferences {
  /** Null selects the language of the device. */
  language: Language | null;
  areAmountsHidden: boolean;
  isAppLockEnabled: boolean;
}

const PRIVACY_DEFAULTS = { areAmountsHidden: false, isAppLockEnabled: false };

export const preferencesStore = createPersistentStore<Preferences>('preferences', {
  language: null,
  ...PRIVACY_DEFAULTS,
});

export function usePreferences(): Preferences {
  return useStore(preferencesStore);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
}

/** The next user of the device inherits only the language. */
export function resetPrivacyPreferences(): void {
  updatePreferences(PRIVACY_DEFAULTS);
}
