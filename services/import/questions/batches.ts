import type { Checkpoint } from '../checkpoint';

export const BATCH_SIZE = 100;

/** Returns a checkpoint that maps a fraction in [0, 1] to [start, end] of the given checkpoint. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (fraction) => checkpoint(Math.min(end, start + (end - start) * fraction));
}

/** Visits the elements in order and awaits checkpoint after each batch. */
export async function visitInBatches<Element>(
  elements: readonly Element[],
  checkpoint: Checkpoint,
  visitElement: (element: Element, index: number) => void,
): Promise<void> {
  for (let start = 0; start < elements.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, elements.length);
    for (let index = start; index < end; index += 1) visitElement(elements[index], index);
    await checkpoint(end / elements.length);
  }
}
