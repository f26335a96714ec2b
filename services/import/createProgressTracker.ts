import type { ParseProgress } from '@/types/import';

import type { Checkpoint } from './checkpoint';
import { ImportError } from './importError';

/** Each report crosses threads and renders the screen, so their number does not grow with the document. */
const PROGRESS_STEP_COUNT = 50;
const YIELD_INTERVAL_MS = 50;

interface ProgressTracker {
  setTotalCount(totalCount: number): void;
  /** Creates the checkpoint of a stage that spans startFraction to endFraction of the whole import. */
  createCheckpoint(startFraction: number, endFraction: number): Checkpoint;
}

export function createProgressTracker(
  onProgress: (progress: ParseProgress) => void,
  isCancelled: () => boolean,
): ProgressTracker {
  let totalCount = 0;
  let reportedStep = -1;
  let lastYieldTime = Date.now();

  async function advanceProgress(fraction: number): Promise<void> {
    const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
    const hasAdvanced = step > reportedStep;
    if (hasAdvanced) {
      reportedStep = step;
      onProgress({ processedCount: Math.floor(fraction * totalCount), totalCount });
    }
    if (hasAdvanced || Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (isCancelled()) throw new ImportError('cancelled', 'isCancelled returned true');
  }

  return {
    setTotalCount(count) {
      totalCount = count;
      onProgress({ processedCount: 0, totalCount });
    },
    createCheckpoint: (startFraction, endFraction) => (completedFraction) =>
      advanceProgress(startFraction + completedFraction * (endFraction - startFraction)),
  };
}
