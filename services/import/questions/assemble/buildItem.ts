import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { SectionKind } from '../classify/headings';
import { findLayout } from '../options/findLayout';
import type { OptionLayout } from '../options/layout';
import { type ItemOption, sliceLines, splitOptions } from '../options/splitOptions';
import type { Block, Section } from './block';
import { cleanStem, removeFinalScore, removeTruthChoices } from './cleanStem';

/** A question, a fill-in or an essay as the document states it, before its answer is resolved. */
export interface Item {
  number: number | null;
  section: Section;
  /** The type that the item's tag or its section's heading names. */
  kind: SectionKind | null;
  stem: string;
  options: ItemOption[];
  labelKind: OptionLayout['labelKind'];
  hasIrregularOptions: boolean;
  /** The value of each answer label. */
  answerTexts: string[];
  explanationLines: string[];
  /** The lines below the last option that do not continue it. */
  trailingTexts: string[];
}

/** The `____` or `( )` that a paper prints before the number */
const EMPTY_SLOT = /^[\s_()]*$/;

function readStem({ bodyLines, number }: Block, layout: OptionLayout | null): string {
  const firstOption = layout?.starts[0];
  const lastIndex = firstOption?.lineIndex ?? bodyLines.length - 1;
  const text = sliceLines(bodyLines, 0, number?.end ?? 0, lastIndex, firstOption?.start ?? Infinity);
  if (!number?.start || EMPTY_SLOT.test(bodyLines[0].folded.slice(0, number.start))) return text;
  return bodyLines[0].text.slice(0, number.start) + text;
}

export function buildItem(block: Block): Item {
  const layout = findLayout(block);
  const { stem, taggedKind } = cleanStem(readStem(block, layout));
  const item: Item = {
    number: block.number?.value ?? null,
    section: block.section,
    kind: taggedKind ?? block.section.kind,
    stem: layout ? stem : removeTruthChoices(stem),
    options: [],
    labelKind: layout?.labelKind ?? 'none',
    hasIrregularOptions: layout?.isIrregular ?? false,
    answerTexts: block.answerTexts.filter((text) => text !== ''),
    explanationLines: block.explanationLines,
    trailingTexts: [],
  };
  if (!layout) return item;

  const { options, trailingLines } = splitOptions(block.bodyLines, layout.starts);
  const lastOption = options[options.length - 1];
  lastOption.text = removeFinalScore(lastOption.text);
  item.options = options;
  item.trailingTexts = trailingLines.map((line) => line.text.trim());
  // A picture directly below the options illustrates the question.
  if (item.trailingTexts[0] === IMAGE_PLACEHOLDER) item.stem += `\n${item.trailingTexts.shift()}`;
  return item;
}
