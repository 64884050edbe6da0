import AsyncStorage from '@react-native-async-storage/async-storage';
import { environment } from '../config/environment';
import { Failure } from '../utils/Failure';

const keyOf = (name) => `${environment.profile}.${name}`;

/** A small stored value, or null. One that can't be read counts as unset, so that it never stops the app opening. */
export async function readPreference(name) {
  try {
    return JSON.parse(await AsyncStorage.getItem(keyOf(name)));
  } catch {
    return null;
  }
}

export async function writePreference(name, value) {
  try {
    await AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
  } catch (error) {
    throw new Failure('storage', { reason: error.message });
  }
}
