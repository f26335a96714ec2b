import type { ParseResult } from '@/types/import';

import type { Checkpoint } from '../../checkpoint';
import { ImportError } from '../../importError';
import type { AnswerKey } from '../assemble/answerKey';
import type { Item } from '../assemble/buildItem';
import { scaleCheckpoint, visitInBatches } from '../batches';
import { assertQuestionLimit } from '../questionLimit';
import {
  findInlineAnswers,
  hasCertainAnswer,
  type InlineAnswers,
  recordUsage,
  type SectionUsage,
  takeAnswers,
} from './collectAnswers';
import { type AnsweredItem, createDraft } from './createDraft';
import { createExcludedItem, listTrailingItems } from './excludedItems';
import { createFormattingUsage, findFormattingAnswers, recordFormatting } from './sources/formatting';
import { matchKeys } from './sources/key';
import { isFromStem } from './statedAnswer';

/** Collects the answers of every source. Each pass needs the totals of the pass before it. */
async function answerItems(
  items: Item[],
  keys: AnswerKey[],
  checkpoint: Checkpoint,
): Promise<AnsweredItem[]> {
  const inlineAnswers: InlineAnswers[] = [];
  const selfAnsweredItems = new Set<Item>();
  const sectionUsage: SectionUsage = new Map();
  await visitInBatches(items, scaleCheckpoint(checkpoint, 0, 0.5), (item) => {
    const inline = findInlineAnswers(item);
    inlineAnswers.push(inline);
    recordUsage(sectionUsage, item.section, inline);
    if (hasCertainAnswer(inline)) selfAnsweredItems.add(item);
  });

  const keyMatches = await matchKeys(
    items,
    keys,
    (item) => selfAnsweredItems.has(item),
    scaleCheckpoint(checkpoint, 0.5, 0.6),
  );

  const answeredItems: AnsweredItem[] = [];
  const formattingUsage = createFormattingUsage();
  await visitInBatches(items, scaleCheckpoint(checkpoint, 0.6, 0.9), (item, index) => {
    const keyMatch = keyMatches.get(item);
    const keyEntries = Array.isArray(keyMatch) ? keyMatch : [];
    const answers = takeAnswers(item, inlineAnswers[index], keyEntries, sectionUsage);
    item.explanationLines = item.explanationLines.concat(
      keyEntries.flatMap((entry) => entry.explanationLines),
    );
    recordFormatting(formattingUsage, item, answers[0]);
    answeredItems.push({ item, answers, hasUnmatchedKey: keyMatch === 'unmatched' });
  });

  await visitInBatches(answeredItems, scaleCheckpoint(checkpoint, 0.9, 1), (answered) => {
    if (!answered.answers.every(isFromStem)) return;
    for (const answerText of findFormattingAnswers(formattingUsage, answered.item)) {
      answered.answers.push({ source: 'formatting', answerText });
    }
  });
  return answeredItems;
}

/** Unlabelled lines below a numbered paragraph are no evidence that the document is a question bank. */
function hasClearOptions({ options, labelKind, hasIrregularOptions }: Item): boolean {
  return options.length > 0 && (labelKind !== 'none' || !hasIrregularOptions);
}

/** Turns each item into a draft or an entry of "Left out". */
export async function resolveItems(
  items: Item[],
  keys: AnswerKey[],
  checkpoint: Checkpoint,
): Promise<ParseResult> {
  const answeredItems = await answerItems(items, keys, scaleCheckpoint(checkpoint, 0, 0.6));
  const result: ParseResult = { questions: [], excludedItems: [] };
  let hasQuestion = false;
  await visitInBatches(answeredItems, scaleCheckpoint(checkpoint, 0.6, 1), (answered) => {
    const { passage } = answered.item;
    if (passage) result.excludedItems.push({ stem: passage, modelAnswer: null });
    const excludedItem = createExcludedItem(answered);
    if (excludedItem) {
      result.excludedItems.push(excludedItem);
      return;
    }
    const draft = createDraft(answered);
    result.questions.push(draft);
    listTrailingItems(answered.item).forEach((trailingItem) => result.excludedItems.push(trailingItem));
    assertQuestionLimit(result.questions.length);
    hasQuestion ||= hasClearOptions(answered.item) || draft.correct.length > 0;
  });
  if (!hasQuestion) {
    throw new ImportError(
      'noQuestions',
      `none of itemCount=${items.length} items has options or a true/false answer`,
    );
  }
  return result;
}
