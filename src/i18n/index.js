import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import en from './locales/en';
import zh from './locales/zh';

// Keys are flat and contain dots, so the library must split on something else.
const i18n = new I18n({ en, zh }, { defaultSeparator: '/' });

function createTranslator(language) {
  const t = (key, values) => i18n.t(key, { ...values, locale: language });
  return Object.assign(t, { language });
}

const TRANSLATORS = { en: createTranslator('en'), zh: createTranslator('zh') };

/** `t(key, values)` for 'en' or 'zh'. `t.language` says which. */
export const translator = (language) => TRANSLATORS[language];

/** Turns the 'system' setting into the first of the device's languages that the app speaks. */
export function resolveLanguage(setting) {
  if (setting !== 'system') return setting;
  return getLocales().find(({ languageCode }) => languageCode in TRANSLATORS)?.languageCode ?? 'en';
}
