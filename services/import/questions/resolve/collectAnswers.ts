import type { AnswerSource } from '@/types/import';

import type { Section } from '../assemble/block';
import type { Item } from '../assemble/buildItem';
import type { KeyEntry } from '../classify/keyEntries';
import { type AsteriskAnswer, findAsteriskAnswer } from './sources/asterisk';
import { findBareAnswer } from './sources/bareLetter';
import { findLabelAnswers } from './sources/label';
import { findParenthesesAnswer } from './sources/parentheses';
import type { StatedAnswer, StemAnswer } from './statedAnswer';

/** What the sources inside an item's own text found. */
export interface InlineAnswers {
  label: string[];
  parentheses: StemAnswer | null;
  bareLetter: StemAnswer | null;
  asterisk: AsteriskAnswer | null;
}

type MarkSource = 'parentheses' | 'bareLetter' | 'asterisk';

/** 'blank' counts `__B__`, a padded letter and an underlined letter together, although their sources differ. */
type MarkStyle = MarkSource | 'blank';

/** For each section, its item count and the number of items that have each style of mark. */
export type SectionUsage = Map<Section, Record<MarkStyle | 'itemCount', number>>;

export function findInlineAnswers(item: Item): InlineAnswers {
  return {
    label: findLabelAnswers(item),
    parentheses: findParenthesesAnswer(item),
    bareLetter: findBareAnswer(item),
    asterisk: findAsteriskAnswer(item.options),
  };
}

export function hasCertainAnswer({ label, parentheses, bareLetter, asterisk }: InlineAnswers): boolean {
  return label.length > 0 || Boolean(parentheses?.isCertain || bareLetter?.isCertain || asterisk?.isCertain);
}

export function recordUsage(usage: SectionUsage, section: Section, inline: InlineAnswers): void {
  const counts = usage.get(section) ?? { itemCount: 0, parentheses: 0, bareLetter: 0, asterisk: 0, blank: 0 };
  usage.set(section, counts);
  counts.itemCount += 1;
  if (inline.parentheses) counts.parentheses += 1;
  if (inline.bareLetter) counts.bareLetter += 1;
  if (inline.asterisk) counts.asterisk += 1;
  if (inline.parentheses?.isInBlank || inline.bareLetter?.isInBlank) counts.blank += 1;
}

/**
 * Returns the item's answers in order of precedence, and removes them from its stem and options. A doubtful
 * mark counts only when the item has no other answer and most of its section is answered that way.
 */
export function takeAnswers(
  item: Item,
  inline: InlineAnswers,
  keyEntries: KeyEntry[],
  usage: SectionUsage,
): StatedAnswer[] {
  const answers: StatedAnswer[] = [];
  const addAnswers = (source: AnswerSource, answerTexts: string[]): void =>
    answerTexts.forEach((answerText) => answers.push({ source, answerText }));
  const keyTexts = keyEntries.map((entry) => entry.answerText).filter((text) => text !== '');
  const statedText = inline.label[0] ?? keyTexts[0];
  const isUsual = (style: MarkStyle): boolean => {
    const counts = usage.get(item.section);
    return counts !== undefined && counts[style] > Math.max(1, counts.itemCount / 2);
  };
  const isOnlyAnswer = (): boolean => !statedText && answers.length === 0 && !hasCertainAnswer(inline);
  const takeStemAnswer = (source: MarkSource, found: StemAnswer | null): void => {
    if (!found) return;
    const isUsualStyle = isUsual(source) || (found.isInBlank && isUsual('blank'));
    if (!found.isCertain && !(isUsualStyle && (isOnlyAnswer() || found.answerTexts[0] === statedText)))
      return;
    addAnswers(source, found.answerTexts);
    item.stem = found.stem;
  };

  const originalStem = item.stem;
  addAnswers('label', inline.label);
  takeStemAnswer('parentheses', inline.parentheses);
  addAnswers('key', keyTexts);
  takeStemAnswer(
    'bareLetter',
    inline.bareLetter && item.stem !== originalStem ? findBareAnswer(item) : inline.bareLetter,
  );
  if (inline.asterisk && (inline.asterisk.isCertain || (isUsual('asterisk') && isOnlyAnswer()))) {
    addAnswers('asterisk', [inline.asterisk.answerText]);
    item.options = inline.asterisk.options;
  }
  return answers;
}
