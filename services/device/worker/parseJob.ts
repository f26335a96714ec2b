import type { Synchronizable } from 'react-native-worklets';

import type { ImportErrorCode } from '@/services/import/importError';
import type { ParseProgress } from '@/types/import';

export type WorkerMessage =
  | { type: 'progress'; progress: ParseProgress }
  /** One string crosses runtimes in one native call; an object takes a call for every value in it. */
  | { type: 'result'; resultJson: string }
  | { type: 'error'; code: ImportErrorCode; description: string };

/** What the app's runtime sends to the worker for one import. */
export interface ParseJob {
  bytes: Uint8Array;
  /** Written by the app's runtime and polled by the parser. */
  cancelFlag: Synchronizable<boolean>;
  /** Belongs to the app's runtime, so the worker can call it only through scheduleOnRN. */
  onMessage: (message: WorkerMessage) => void;
}
