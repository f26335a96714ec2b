import type { CellPosition, EmphasisKind, EmphasisRange, Paragraph } from '../paragraph';
import { convertScript } from './convertScript';
import type { Run } from './runFormat';

export interface ParagraphLayout {
  /** The automatic list label, or '' if there is none. */
  label: string;
  /** The whole paragraph has a colored background. */
  isShaded: boolean;
  cell: CellPosition | null;
}

/** Joins adjacent raised or lowered runs, so that an exponent typed in two runs gives one `^(…)`. */
function mergeScriptRuns(runs: Run[]): Run[] {
  const mergedRuns: Run[] = [];
  for (const run of runs) {
    const previousRun: Run | undefined = mergedRuns[mergedRuns.length - 1];
    const script = run.format.script ?? 'baseline';
    if (script !== 'baseline' && previousRun?.format.script === script) {
      mergedRuns[mergedRuns.length - 1] = { text: previousRun.text + run.text, format: previousRun.format };
    } else {
      mergedRuns.push(run);
    }
  }
  return mergedRuns;
}

/** Joins the label and the runs. Emphasis ranges never cover the label. */
export function buildParagraph(runs: Run[], { label, isShaded, cell }: ParagraphLayout): Paragraph {
  let text = label === '' ? '' : `${label} `;
  const labelLength = text.length;
  const emphasisRanges: EmphasisRange[] = [];
  const lastRanges: Partial<Record<EmphasisKind, EmphasisRange>> = {};

  function addEmphasis(kind: EmphasisKind, start: number): void {
    const lastRange = lastRanges[kind];
    if (lastRange?.end === start) {
      lastRange.end = text.length;
    } else {
      lastRanges[kind] = { kind, start, end: text.length };
      emphasisRanges.push(lastRanges[kind]);
    }
  }

  for (const { text: runText, format } of mergeScriptRuns(runs)) {
    const start = text.length;
    text += convertScript(runText, format.script);
    if (format.isBold) addEmphasis('bold', start);
    if (format.isUnderlined) addEmphasis('underline', start);
    if (format.isHighlighted || format.isShaded || isShaded) addEmphasis('highlight', start);
    if (format.isColored) addEmphasis('color', start);
  }
  return { text, labelLength, emphasisRanges, cell };
}
