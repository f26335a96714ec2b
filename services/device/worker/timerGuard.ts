export interface TimerScope {
  setTimeout(callback: (...args: unknown[]) => void, delay?: number, ...args: unknown[]): unknown;
}

/** Settles like task, or rejects as soon as a timer callback throws. */
type RejectOnTimerError = <Result>(task: Promise<Result>) => Promise<Result>;

/**
 * Wraps scope.setTimeout so that its callbacks cannot throw. The worker has no handler for uncaught
 * errors, so one would terminate the process, and jszip inflates inside timer callbacks. The worker
 * implements setImmediate and setInterval with setTimeout.
 *
 * An error cannot be traced to one task, so it rejects every pending task.
 */
export function installTimerGuard(scope: TimerScope): RejectOnTimerError {
  const rejectCallbacks = new Set<(error: unknown) => void>();
  const setUnguardedTimeout = scope.setTimeout;

  scope.setTimeout = (callback, delay, ...args) =>
    setUnguardedTimeout(() => {
      try {
        callback(...args);
      } catch (error) {
        rejectCallbacks.forEach((reject) => reject(error));
      }
    }, delay);

  return (task) =>
    new Promise((resolve, reject) => {
      rejectCallbacks.add(reject);
      void task.then(resolve, reject).then(() => rejectCallbacks.delete(reject));
    });
}
