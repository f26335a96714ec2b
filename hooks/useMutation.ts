import { useRef } from 'react';

import { showErrorToast } from '@/components/overlay/toast';
import { describeWriteError } from '@/services/storage/storageErrors';

function showWriteError(error: unknown): void {
  showErrorToast(describeWriteError(error, 'try again'));
}

/**
 * Wraps an event handler that writes. A call is ignored while the previous one runs, so a double tap
 * acts once. A failure goes to onError, which shows a toast by default.
 */
export function useMutation<Arguments extends unknown[]>(
  mutate: (...args: Arguments) => Promise<void>,
  onError: (error: unknown) => void = showWriteError,
): (...args: Arguments) => Promise<void> {
  const isRunning = useRef(false);

  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await mutate(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunning.current = false;
    }
  };
}
