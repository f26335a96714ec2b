/**
 * Awaited by every stage between batches of work, with the completed fraction of that stage in [0, 1].
 * It reports progress, yields to the event loop when due, and rejects once the import is cancelled.
 */
export type Checkpoint = (completedFraction: number) => Promise<void>;
