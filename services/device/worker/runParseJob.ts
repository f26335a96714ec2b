import { scheduleOnRN } from 'react-native-worklets';

import { ImportError } from '@/services/import/importError';
import { parseDocument } from '@/services/import/parseDocument';

import type { ParseJob } from './parseJob';
import { installTimerGuard } from './timerGuard';

const rejectOnTimerError = installTimerGuard(globalThis);

/** Runs in the worker. Reports the result or an ImportError, and rejects with any other error. */
export async function runParseJob({ bytes, cancelFlag, onMessage }: ParseJob): Promise<void> {
  try {
    const result = await rejectOnTimerError(
      parseDocument(
        bytes,
        (progress) => scheduleOnRN(onMessage, { type: 'progress', progress }),
        () => cancelFlag.getBlocking(),
      ),
    );
    scheduleOnRN(onMessage, { type: 'result', resultJson: JSON.stringify(result) });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    scheduleOnRN(onMessage, { type: 'error', code: error.code, description: error.message });
  }
}
