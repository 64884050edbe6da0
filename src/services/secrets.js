import * as SecureStore from 'expo-secure-store';

const AI_KEY = 'aiKey';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readAiKey = () => SecureStore.getItemAsync(AI_KEY, OPTIONS);
export const writeAiKey = (key) => SecureStore.setItemAsync(AI_KEY, key, OPTIONS);
export const deleteAiKey = () => SecureStore.deleteItemAsync(AI_KEY, OPTIONS);
