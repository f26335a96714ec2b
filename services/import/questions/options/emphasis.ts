import type { EmphasisKind } from '../../paragraph';
import type { ClassifiedLine } from '../classify/classifiedLine';
import { skipSpaces, skipSpacesBackward } from '../text/characters';

/** One way of marking an option, such as 'bold text' or 'underline label'. */
export type EmphasisSignal = `${EmphasisKind} ${'text' | 'label'}`;

/** An emphasised word inside an option does not mark the option. */
const MIN_COVERED_RATIO = 0.6;
const LABEL_SYMBOL = /[A-Za-z\d①-⑧]/;

/** Returns 'bold label' for 'bold text', and the reverse. */
export function getCounterpartSignal(signal: EmphasisSignal): EmphasisSignal {
  const [kind, part] = signal.split(' ') as [EmphasisKind, string];
  return part === 'text' ? `${kind} label` : `${kind} text`;
}

function findCoveringKinds(line: ClassifiedLine, start: number, end: number): EmphasisKind[] {
  const coveredLengths = { bold: 0, underline: 0, highlight: 0, color: 0 };
  const kinds: EmphasisKind[] = [];
  line.emphasisRanges.forEach((range) => {
    const overlap = Math.min(end, range.end) - Math.max(start, range.start);
    if (overlap <= 0) return;
    coveredLengths[range.kind] += overlap;
    const isCovered = coveredLengths[range.kind] >= MIN_COVERED_RATIO * (end - start);
    if (isCovered && !kinds.includes(range.kind)) kinds.push(range.kind);
  });
  return kinds;
}

/** Returns the signals of an option whose label is [labelStart, textStart) and whose text ends at textEnd. */
export function findEmphasisSignals(
  line: ClassifiedLine,
  labelStart: number,
  textStart: number,
  textEnd: number,
): EmphasisSignal[] {
  if (line.emphasisRanges.length === 0) return [];
  const { folded } = line;
  const textKinds = findCoveringKinds(
    line,
    skipSpaces(folded, textStart),
    skipSpacesBackward(folded, textEnd),
  );
  const symbolIndex = labelStart + folded.slice(labelStart, textStart).search(LABEL_SYMBOL);
  const labelKinds = symbolIndex < labelStart ? [] : findCoveringKinds(line, symbolIndex, symbolIndex + 1);
  return textKinds
    .map((kind): EmphasisSignal => `${kind} text`)
    .concat(labelKinds.map((kind): EmphasisSignal => `${kind} label`));
}
