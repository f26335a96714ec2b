import type { ParseResult } from '@/types/import';

import type { Checkpoint } from '../checkpoint';
import type { Paragraph } from '../paragraph';
import { assembleBlocks } from './assemble/assembleBlocks';
import { buildItem, type Item } from './assemble/buildItem';
import { scaleCheckpoint, visitInBatches } from './batches';
import { classifyLines } from './classify/classifyLines';
import { flattenTables } from './lines/flattenTables';
import { splitLines } from './lines/splitLines';
import { resolveItems } from './resolve/resolveItems';

/**
 * Turns the paragraphs of a document into question drafts and the items that are left out.
 * Rejects with ImportError 'noQuestions' or 'tooManyQuestions', or with the error of checkpoint.
 */
export async function extractQuestions(
  paragraphs: Paragraph[],
  checkpoint: Checkpoint,
): Promise<ParseResult> {
  await checkpoint(0);
  const flattened = await flattenTables(paragraphs, scaleCheckpoint(checkpoint, 0, 0.02));
  const lines = await splitLines(flattened, scaleCheckpoint(checkpoint, 0.02, 0.1));
  const classifiedLines = await classifyLines(lines, scaleCheckpoint(checkpoint, 0.1, 0.55));
  const { blocks, keys } = await assembleBlocks(classifiedLines, scaleCheckpoint(checkpoint, 0.55, 0.65));
  const items: Item[] = [];
  await visitInBatches(blocks, scaleCheckpoint(checkpoint, 0.65, 0.85), (block) =>
    items.push(buildItem(block, items[items.length - 1])),
  );
  return resolveItems(items, keys, scaleCheckpoint(checkpoint, 0.85, 1));
}
