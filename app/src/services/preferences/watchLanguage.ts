import type { Language } from '@poluchka/domain';
import { getLocales } from 'expo-localization';
import { i18n } from '../../global/i18n';
import { preferencesStore, type Preferences } from './usePreferences';

function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'en' ? 'en' : 'ru';
}

function applyLanguage(preferences: Preferences): void {
  const language = preferences.language ?? getDeviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Keeps the language of the interface equal to the preference. */
export function watchLanguage(): () => void {
  applyLanguage(preferencesStore.getState());
  return preferencesStore.subscribe(applyLanguage);
}
