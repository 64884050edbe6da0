import { create } from 'zustand';
import { resolveLanguage, translator } from '../i18n';
import { DEFAULT_SETTINGS, loadSettings, saveSettings } from '../storage/settings';

const stateFor = (settings) => ({ settings, t: translator(resolveLanguage(settings.uiLanguage)) });

export const useSettingsStore = create(() => stateFor(DEFAULT_SETTINGS));

export const useSetting = (name) => useSettingsStore((state) => state.settings[name]);
export const useT = () => useSettingsStore((state) => state.t);
export const getSettings = () => useSettingsStore.getState().settings;
export const getT = () => useSettingsStore.getState().t;

export async function restoreSettings() {
  useSettingsStore.setState(stateFor(await loadSettings()));
}

/** The device's language may have changed while the app was away. */
export const followSystemLanguage = () => useSettingsStore.setState(stateFor(getSettings()));

export async function changeSettings(changes) {
  const before = getSettings();
  useSettingsStore.setState(stateFor({ ...before, ...changes }));
  try {
    await saveSettings(getSettings());
  } catch (error) {
    useSettingsStore.setState(stateFor(before));
    throw error;
  }
}
