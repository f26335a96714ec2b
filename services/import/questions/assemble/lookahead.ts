import type { ClassifiedLine } from '../classify/classifiedLine';
import type { QuestionNumber } from '../classify/questionNumbers';

/** The number of structure lines that a search passes before it gives up. It keeps assembly linear. */
const MAX_LOOKAHEAD = 40;
/** A statement, its answer, its explanation and its metadata fit in fewer lines. */
const MAX_SUCCESSOR_DISTANCE = 6;

/** Consecutive numbers of one style with only plain text between them. */
export interface NumberRun {
  length: number;
  lastValue: number;
  lastIndex: number;
}

export function getNextStructure(lines: ClassifiedLine[], index: number): ClassifiedLine | undefined {
  return lines[lines[index].nextStructureIndex];
}

/** Returns the first structure line after index that satisfies isMatch. */
export function findStructure(
  lines: ClassifiedLine[],
  index: number,
  isMatch: (line: ClassifiedLine) => boolean,
): ClassifiedLine | undefined {
  let line = getNextStructure(lines, index);
  for (let count = 0; line && count < MAX_LOOKAHEAD; count += 1) {
    if (isMatch(line)) return line;
    line = lines[line.nextStructureIndex];
  }
  return undefined;
}

/** Returns the next number after index, unless a heading or a key comes first. */
export function findNextNumber(lines: ClassifiedLine[], index: number): QuestionNumber | undefined {
  const line = findStructure(
    lines,
    index,
    ({ kind }) => kind === 'numbered' || kind === 'heading' || kind === 'key',
  );
  return line?.kind === 'numbered' ? line.numbers[0] : undefined;
}

/** True when options start on the line at index or follow its text. */
export function hasOwnOptions(lines: ClassifiedLine[], index: number): boolean {
  const next = getNextStructure(lines, index);
  return lines[index].openingLabel !== null || (next?.kind !== 'numbered' && Boolean(next?.openingLabel));
}

export function hasOwnAnswer(lines: ClassifiedLine[], index: number): boolean {
  const next = getNextStructure(lines, index);
  return (
    next?.kind === 'answer' &&
    (!next.isKeyHeading || lines[lines[index].nextStructureIndex + 1]?.kind === 'text')
  );
}

export function measureNumberRun(lines: ClassifiedLine[], index: number, first: QuestionNumber): NumberRun {
  const run: NumberRun = { length: 1, lastValue: first.value, lastIndex: index };
  while (run.length < MAX_LOOKAHEAD && !lines[run.lastIndex].openingLabel) {
    const nextIndex = lines[run.lastIndex + 1]?.numbers.length
      ? run.lastIndex + 1
      : lines[run.lastIndex].nextStructureIndex;
    const isNext = lines[nextIndex]?.numbers.some(
      ({ style, value }) => style === first.style && value === run.lastValue + 1,
    );
    if (!isNext) break;
    run.length += 1;
    run.lastValue += 1;
    run.lastIndex = nextIndex;
  }
  return run;
}

/** True when the line at index is followed by statements numbered in another style, and then by options. */
export function hasOptionsAfterStatements(lines: ClassifiedLine[], index: number): boolean {
  const firstIndex = lines[index].nextStructureIndex;
  const first = lines[firstIndex]?.numbers[0];
  if (first?.value !== 1 || first.style === lines[index].numbers[0]?.style) return false;
  const run = measureNumberRun(lines, firstIndex, first);
  return run.length > 1 && hasOwnOptions(lines, run.lastIndex);
}

/** True when one of the next few lines starts with the number after the given one, in the same style. */
export function hasSuccessor(lines: ClassifiedLine[], index: number, number: QuestionNumber): boolean {
  return lines
    .slice(index + 1, index + 1 + MAX_SUCCESSOR_DISTANCE)
    .some((line) =>
      line.numbers.some(({ style, value }) => style === number.style && value === number.value + 1),
    );
}
