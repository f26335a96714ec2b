import type { Line } from '../lines/line';
import type { Heading } from './headings';
import type { KeyEntry } from './keyEntries';
import type { FieldKind } from './labelWords';
import type { OptionLabel } from './optionLabels';
import type { QuestionNumber } from './questionNumbers';

export type LineKind = FieldKind | 'heading' | 'numbered' | 'option' | 'key' | 'ignored' | 'text';

/** kind is the likeliest reading. The other fields keep the alternatives for the assembler to settle. */
export interface ClassifiedLine extends Line {
  kind: LineKind;
  /** foldText(text) */
  folded: string;
  /** The text after the label of an answer or an explanation, as typed. */
  fieldValue: string;
  /** The readings of a leading number. A 'text' line can have tentative ones. */
  numbers: readonly QuestionNumber[];
  /** Every letter that could be an option label. */
  labels: readonly OptionLabel[];
  /** The label A, when a list of options starts on this line. */
  openingLabel: OptionLabel | null;
  heading: Heading | null;
  /** True when the line could introduce an answer key. */
  isKeyHeading: boolean;
  keyEntries: readonly KeyEntry[];
  /** The index of the next line that is not plain text or metadata, or the line count. */
  nextStructureIndex: number;
}

const NONE: readonly never[] = [];

export function createClassifiedLine(line: Line, folded: string, kind: LineKind): ClassifiedLine {
  return {
    text: line.text,
    breakBefore: line.breakBefore,
    emphasisRanges: line.emphasisRanges,
    kind,
    folded,
    fieldValue: '',
    numbers: NONE,
    labels: NONE,
    openingLabel: null,
    heading: null,
    isKeyHeading: false,
    keyEntries: NONE,
    nextStructureIndex: 0,
  };
}

/** True for `B.` on its own line, whose text is on the next line. */
export function isLabelOnly(line: ClassifiedLine | undefined): boolean {
  return line?.kind === 'option' && line.labels[0].end >= line.folded.length;
}
