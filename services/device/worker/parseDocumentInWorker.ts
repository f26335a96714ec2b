import {
  createSynchronizable,
  createWorkletRuntime,
  scheduleOnRuntime,
  type WorkletRuntime,
} from 'react-native-worklets';

import { ImportError } from '@/services/import/importError';
import type { ParseDocument, ParseResult } from '@/types/import';

import type { WorkerMessage } from './parseJob';
import { startParseJob } from './parseWorklet';

const CANCEL_POLL_INTERVAL_MS = 50;

/** Created by the first import and kept, because the library has no call that destroys a runtime. */
let workerRuntime: WorkletRuntime | undefined;

/** Runs parseDocument on the worker thread. Concurrent calls share that thread. */
export const parseDocumentInWorker: ParseDocument = async (bytes, onProgress, isCancelled) => {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  try {
    return await new Promise<ParseResult>((resolve, reject) => {
      const cancelFlag = createSynchronizable(false);

      function abortJob(error: ImportError): void {
        cancelFlag.setBlocking(true);
        reject(error);
      }

      function checkCancellation(): void {
        if (isCancelled()) abortJob(new ImportError('cancelled', 'isCancelled returned true'));
      }

      function onMessage(message: WorkerMessage): void {
        checkCancellation();
        if (cancelFlag.getBlocking()) return;
        if (message.type === 'progress') onProgress(message.progress);
        else if (message.type === 'result') resolve(JSON.parse(message.resultJson));
        else abortJob(new ImportError(message.code, message.description));
      }

      pollTimer = setInterval(checkCancellation, CANCEL_POLL_INTERVAL_MS);
      workerRuntime ??= createWorkletRuntime({ name: 'parser' });
      scheduleOnRuntime(workerRuntime, startParseJob, { bytes, cancelFlag, onMessage });
    });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('workerFailed', `The worker failed to start: ${String(error)}`);
  } finally {
    clearInterval(pollTimer);
  }
};
