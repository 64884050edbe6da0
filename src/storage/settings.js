import { readPreference, writePreference } from '../services/preferences';

export const DEFAULT_SETTINGS = {
  uiLanguage: 'system',
  /** 0 turns background refresh off. */
  backgroundMinutes: 30,
  searchLanguage: 'any',
  searchPrimaryUrl: '',
  searchBackupUrl: '',
  aiEndpoint: '',
  aiModel: '',
  layers: [],
};

export const loadSettings = async () => ({ ...DEFAULT_SETTINGS, ...(await readPreference('settings')) });
export const saveSettings = (settings) => writePreference('settings', settings);
