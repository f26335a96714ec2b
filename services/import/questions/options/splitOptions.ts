import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { ClassifiedLine } from '../classify/classifiedLine';
import { parseAnswerValue } from '../text/answerValue';
import { isOneOf } from '../text/characters';
import { isProse, isWrapped } from '../text/sentences';
import { type EmphasisSignal, findEmphasisSignals } from './emphasis';
import type { OptionStart } from './layout';

export interface ItemOption {
  text: string;
  hasAsterisk: boolean;
  signals: EmphasisSignal[];
}

/** A line that starts in lower case or with a symbol, or that ends like code */
const CONTINUATION = /^\s*[a-z,;{}<]|^\s{4}|[;{}]$/;
const QUOTATION = /^\s*[“‘"]/;

/** A long quotation is more likely a passage for the next question. */
function isContinuation(folded: string): boolean {
  return CONTINUATION.test(folded) || (QUOTATION.test(folded) && !isProse(folded));
}

/** Returns the index of the first line after the last option's text. */
function findOptionsEnd(lines: ClassifiedLine[], starts: OptionStart[]): number {
  const last = starts[starts.length - 1];
  const labelLine = lines[last.lineIndex];
  let end = last.lineIndex + 1;
  if (end === lines.length) return end;
  if (last.end === labelLine.text.length) end += 1;
  const hasMultiLineOption = starts.some(
    (start, index) => index > 0 && start.lineIndex > starts[index - 1].lineIndex + 1,
  );
  for (; end < lines.length; end += 1) {
    const { folded, breakBefore } = lines[end];
    const previousText = lines[end - 1].folded;
    if (!hasMultiLineOption && (parseAnswerValue(folded) || folded.trim() === IMAGE_PLACEHOLDER)) break;
    const isSameParagraph = breakBefore === 'soft' && labelLine.breakBefore !== 'soft';
    const isUnfinished =
      hasMultiLineOption || isWrapped(previousText) || isOneOf(previousText.slice(-1), ',、:');
    if (!isSameParagraph && !isContinuation(folded) && !(isUnfinished && breakBefore !== 'blank')) break;
  }
  return end;
}

/** Returns the text from column start of lines[firstIndex] to column end of lines[lastIndex]. */
export function sliceLines(
  lines: ClassifiedLine[],
  firstIndex: number,
  start: number,
  lastIndex: number,
  end: number,
): string {
  if (firstIndex === lastIndex) return lines[firstIndex].text.slice(start, end).trim();
  const texts = lines.slice(firstIndex, lastIndex + 1).map((line) => line.text);
  texts[0] = texts[0].slice(start);
  texts[texts.length - 1] = texts[texts.length - 1].slice(0, end);
  return texts.join('\n').trim();
}

function findSignals(
  lines: ClassifiedLine[],
  { lineIndex, start, end }: OptionStart,
  next: OptionStart | undefined,
): EmphasisSignal[] {
  const line = lines[lineIndex];
  const signals = findEmphasisSignals(
    line,
    start,
    end,
    next?.lineIndex === lineIndex ? next.start : line.text.length,
  );
  const lineBelow = lines[lineIndex + 1];
  const isTextBelow = end === line.text.length && lineBelow && next?.lineIndex !== lineIndex + 1;
  return isTextBelow ? signals.concat(findEmphasisSignals(lineBelow, 0, 0, lineBelow.text.length)) : signals;
}

/** Cuts the options out of the body, in label order. trailingLines is the text below the last option. */
export function splitOptions(
  lines: ClassifiedLine[],
  starts: OptionStart[],
): { options: ItemOption[]; trailingLines: ClassifiedLine[] } {
  const optionsEnd = findOptionsEnd(lines, starts);
  const options: ItemOption[] = [];
  starts.forEach(({ optionIndex, lineIndex, end, hasAsterisk }, position) => {
    const next = starts[position + 1];
    while (options.length < optionIndex) options.push({ text: '', hasAsterisk: false, signals: [] });
    options[optionIndex] = {
      text: sliceLines(lines, lineIndex, end, next?.lineIndex ?? optionsEnd - 1, next?.start ?? Infinity),
      hasAsterisk,
      signals: findSignals(lines, starts[position], next),
    };
  });
  return { options, trailingLines: lines.slice(optionsEnd) };
}
