import { scheduleOnRN } from 'react-native-worklets';

import type { ParseJob } from './parseJob';

type WorkerModule = typeof import('./runParseJob');

/**
 * The worker's entry point, and the app's only worklet. Restart Metro after editing it:
 * metro.config.js generates its module at startup.
 */
export function startParseJob(job: ParseJob): void {
  'worklet';
  // A top-level import would load the parser in the app's runtime, where the worker cannot call it. The path
  // must be relative and outside any try block, where Metro would treat an unresolved module as optional.
  Promise.resolve()
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    .then(() => (require('./runParseJob') as WorkerModule).runParseJob(job))
    .catch((error: unknown) => {
      scheduleOnRN(job.onMessage, { type: 'error', code: 'workerFailed', description: String(error) });
    });
}
