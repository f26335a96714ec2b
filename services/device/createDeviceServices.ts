import { getRandomValues } from 'expo-crypto';

import type { AppServices } from '@/types/services';

import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { incomingFiles } from './incomingFiles';
import { openConnection } from './openConnection';
import { shareSheet } from './shareSheet';
import { parseDocumentInWorker } from './worker/parseDocumentInWorker';

export function createDeviceServices(): AppServices {
  return {
    openConnection,
    parseDocument: parseDocumentInWorker,
    filePicker,
    shareSheet,
    incomingFiles,
    haptics,
    getCurrentTime: () => Date.now(),
    createSeed: () => getRandomValues(new Uint32Array(1))[0],
  };
}
