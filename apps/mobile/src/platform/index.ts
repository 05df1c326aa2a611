import { workers } from '@tabbed/editor/assets';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import { Platform as OS } from 'react-native';
import { readAsset } from './assets';
import { billing } from './billing';
import { openDatabase } from './database/open';
import { files } from './files';
import { storage } from './storage';
import type { Platform } from './types';

export const platform: Platform = {
  files,
  billing,
  openDatabase,
  storage,
  clipboard: {
    read: () => Clipboard.getStringAsync(),
    async write(text) {
      if (!(await Clipboard.setStringAsync(text))) throw new Error('The clipboard refused the text.');
    },
  },
  async loadWorker(name) {
    const asset = workers[name];
    if (asset === undefined) throw new Error(`This build has no “${name}” worker.`);
    return readAsset(asset);
  },
  newId: randomUUID,
  haptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
  apple: OS.OS === 'ios' || (OS.OS === 'web' && /Mac|iPhone|iPad/.test(navigator.userAgent)),
  navigate: (path) => (path === '/' ? router.dismissTo('/') : router.navigate(path)),
};
