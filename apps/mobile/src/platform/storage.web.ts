import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, get, set } from 'idb-keyval';
import type { KeyValueStorage } from './types';

interface Copy {
  serial: number;
  value: string;
}

const copies = createStore('tabbed-preferences-v1', 'copies');
const serials = new Map<string, number>();
const serialKey = (key: string) => `${key}.serial`;

/**
 * AsyncStorage is `localStorage` here, whose last seconds of writes Chromium loses on a kill. So each write is
 * numbered and copied to IndexedDB, and a copy with a higher number is put back. Read a key before writing it.
 */
export const storage: KeyValueStorage = {
  async getItem(key) {
    const copy = await get<Copy>(key, copies);
    serials.set(key, Number(await AsyncStorage.getItem(serialKey(key))) || 0);
    if (copy && copy.serial > (serials.get(key) ?? 0)) await write(key, copy);
    return AsyncStorage.getItem(key);
  },

  async setItem(key, value) {
    const copy = { serial: (serials.get(key) ?? 0) + 1, value };
    await Promise.all([write(key, copy), set(key, copy, copies)]);
  },
};

function write(key: string, { serial, value }: Copy) {
  serials.set(key, serial);
  return AsyncStorage.multiSet([
    [key, value],
    [serialKey(key), String(serial)],
  ]);
}
