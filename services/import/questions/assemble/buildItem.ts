import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { ClassifiedLine } from '../classify/classifiedLine';
import type { SectionKind } from '../classify/headings';
import { findOptionLabels } from '../classify/optionLabels';
import type { Line } from '../lines/line';
import { findLayout } from '../options/findLayout';
import type { OptionLayout } from '../options/layout';
import { type ItemOption, sliceLines, splitOptions } from '../options/splitOptions';
import { parseAnswerValue } from '../text/answerValue';
import { isOneOf, measureBullet } from '../text/characters';
import { foldText } from '../text/foldText';
import type { Block, Section } from './block';
import { cleanStem, removeFinalScore, removeTruthChoices } from './cleanStem';

/** A question, a fill-in or an essay as the document states it, before its answer is resolved. */
export interface Item {
  number: number | null;
  section: Section;
  passage: Block['passage'];
  /** The type that the item's tag or its section's heading names. */
  kind: SectionKind | null;
  /** The stem and the options as typed, for "Left out". */
  fullText: string;
  stem: string;
  /** The lines that hold the stem, with their emphasis. */
  stemLines: Line[];
  /** The answer before the number, as in `( B ) 4. Which …` */
  leadingAnswer: string | null;
  options: ItemOption[];
  labelKind: OptionLayout['labelKind'];
  hasIrregularOptions: boolean;
  /** The value of each answer label. */
  answerTexts: string[];
  explanationLines: string[];
  /** The lines below the last option that do not continue it. */
  trailingLines: ClassifiedLine[];
}

/** Everything in `( B )` or `__B__` except the answer */
const SLOT_PUNCTUATION = /[\s_()]/g;
/** The slot of `Venus   [B]` or `Venus ( B )`, when it is the option's only pair of brackets */
const SLOT_AFTER_OPTION = /^[^()[\]]+((?:(?<=\s\s|\t)[([]|[([](?=\s+[A-H]))[\sA-H]{1,20}[)\]])$/;

/** True for the `____`, `( )` or `( B )` that a paper prints before the number. */
function isSlot(folded: string): boolean {
  const content = folded.replace(SLOT_PUNCTUATION, '');
  return content === '' || parseAnswerValue(content) !== null;
}

function readStem({ bodyLines, number }: Block, layout: OptionLayout | null): string {
  const firstOption = layout?.starts[0];
  const lastIndex = firstOption?.lineIndex ?? bodyLines.length - 1;
  const text = sliceLines(bodyLines, 0, number?.end ?? 0, lastIndex, firstOption?.start ?? Infinity);
  if (!number) return text.slice(measureBullet(text));
  const prefix = bodyLines[0].text.slice(0, number.start);
  return prefix === '' || isSlot(foldText(prefix)) ? text : prefix + text;
}

function readLeadingAnswer({ bodyLines, number }: Block): string | null {
  if (!number?.start) return null;
  const content = bodyLines[0].folded.slice(0, number.start).replace(SLOT_PUNCTUATION, '');
  return parseAnswerValue(content) ? content : null;
}

/** Moves what belongs to the whole question from the end of the options to the stem. */
function moveTailToStem(item: Item): void {
  const lastOption = item.options[item.options.length - 1];
  lastOption.text = removeFinalScore(lastOption.text);
  const slot = SLOT_AFTER_OPTION.exec(foldText(lastOption.text))?.[1];
  if (slot && !isOneOf(item.options[0].text.slice(-1), ')]）】')) {
    item.stem += ` ${lastOption.text.slice(-slot.length)}`;
    lastOption.text = lastOption.text.slice(0, -slot.length).trimEnd();
  }
  if (item.trailingLines[0]?.text.trim() === IMAGE_PLACEHOLDER) {
    item.stem += `\n${IMAGE_PLACEHOLDER}`;
    item.trailingLines.shift();
  }
}

/** An item with fewer options than the one before may hide one in its last option or in the line below. */
function mayHideOption({ options, trailingLines }: Item, previousItem: Item | undefined): boolean {
  const missingCount = (previousItem?.options.length ?? 0) - options.length;
  if (missingCount < 1) return false;
  const lastText = foldText(options[options.length - 1].text);
  const hasLaterLetter = findOptionLabels(lastText).some(
    ({ letterIndex, isPunctuated, end }) =>
      end < lastText.length &&
      (missingCount === 1 ? letterIndex === options.length : letterIndex >= options.length && isPunctuated),
  );
  if (hasLaterLetter || missingCount > 1) return hasLaterLetter;
  const isOnlyMultiLine = options.findIndex(({ text }) => text.includes('\n')) === options.length - 1;
  return isOnlyMultiLine || trailingLines.some(({ folded }) => !parseAnswerValue(folded.trim()));
}

export function buildItem(block: Block, previousItem: Item | undefined): Item {
  const layout = findLayout(block);
  const { stem, taggedKind } = cleanStem(readStem(block, layout));
  const kind = taggedKind ?? block.section.kind;
  const item: Item = {
    number: block.number?.value ?? null,
    section: block.section,
    passage: block.passage,
    kind,
    fullText: layout ? readStem(block, null) : stem,
    stem: layout ? stem : removeTruthChoices(stem),
    stemLines: layout ? block.bodyLines.slice(0, layout.starts[0].lineIndex + 1) : block.bodyLines,
    leadingAnswer: readLeadingAnswer(block),
    options: [],
    labelKind: layout?.labelKind ?? 'none',
    hasIrregularOptions: layout?.isIrregular ?? false,
    answerTexts: block.answerTexts.filter((text) => text !== ''),
    explanationLines: block.explanationLines,
    trailingLines: [],
  };
  if (!layout) return item;

  const { options, trailingLines } = splitOptions(block.bodyLines, layout.starts);
  item.options = options;
  item.trailingLines = trailingLines;
  moveTailToStem(item);
  item.hasIrregularOptions ||= mayHideOption(item, previousItem);
  return item;
}
