import type { ClassifiedLine } from '../classify/classifiedLine';
import {
  haveSameStyle,
  isAtTextBoundary,
  isMemberAccess,
  type OptionLabel,
  SEPARATION,
} from '../classify/optionLabels';
import { isCasedLetter, skipSpaces } from '../text/characters';

/** A possible label in the body of an item. */
export interface Candidate {
  label: OptionLabel;
  line: ClassifiedLine;
  lineIndex: number;
  /** The index among the item's candidates, which are in print order. */
  order: number;
}

export interface LetterSequence {
  /** In letter order. A letter may be missing. */
  members: Candidate[];
  score: number;
}

/** Most questions have four options, so a fifth label needs better evidence than the first four. */
const USUAL_OPTION_COUNT = 4;

const MIN_RANK = 3;
const SAME_STYLE_BONUS = 3;
const PUNCTUATION_BONUS = 2;
const DELIMITER_BONUS = 1;
/** A list that starts with `a.run()` loses to one that starts with any other clear label. */
const MEMBER_ACCESS_PENALTY = 3;

/** Rates label as a member of the list that starts with first. */
function rankLabel(label: OptionLabel, first: OptionLabel): number {
  if (haveSameStyle(label, first))
    return label.separation + (label.delimiter ? SAME_STYLE_BONUS : PUNCTUATION_BONUS);
  if (label.isUpperCase !== first.isUpperCase || label.delimiter === '') return label.separation;
  return label.separation + (label.isPunctuated ? PUNCTUATION_BONUS : DELIMITER_BONUS);
}

/** Only a clear label may stand out of order, as C does in two columns, or follow a missing letter. */
function isClearLabel(label: OptionLabel, first: OptionLabel): boolean {
  if (label.isUpperCase !== first.isUpperCase) return false;
  if (label.delimiter === '') return first.delimiter.trim() === '' && label.separation >= SEPARATION.space;
  if (haveSameStyle(label, first)) return label.separation >= SEPARATION.space;
  return label.isPunctuated && label.separation >= SEPARATION.gap;
}

function findBestCandidate(
  candidates: Candidate[],
  members: Candidate[],
  letterIndex: number,
): Candidate | null {
  const first = members[0];
  const previous = members[members.length - 1];
  let best: Candidate | null = null;
  let bestRank = MIN_RANK - 1;
  for (let order = first.order + 1; order < candidates.length; order += 1) {
    const { label, line } = candidates[order];
    if (label.letterIndex !== letterIndex) continue;
    const isInSequence = order > previous.order && letterIndex === previous.label.letterIndex + 1;
    if (!isInSequence && !isClearLabel(label, first.label)) continue;
    // Inside a line, as in `A<tab>red C<tab>green`, a tab is not recorded as the label's delimiter.
    const sharesTab = first.label.delimiter === '\t' && line.folded[label.end] === '\t';
    const rank = rankLabel(label, first.label) + (sharesTab ? DELIMITER_BONUS : 0);
    if (rank > bestRank) {
      best = candidates[order];
      bestRank = rank;
    }
  }
  return best;
}

/** True when the last member is part of the option before it: `D. John E. Smith`, `C. Use a CD. It …` */
function isLastMemberText(members: Candidate[]): boolean {
  const { label, line, order } = members[members.length - 1];
  const first = members[0].label;
  const isEmpty = label.end === line.folded.length;
  if (label.separation >= SEPARATION.gap) {
    return !haveSameStyle(label, first) && (isEmpty || isMemberAccess(line.folded, label));
  }
  const previous = members[members.length - 2];
  if (isEmpty || order < previous.order || label.letterIndex !== previous.label.letterIndex + 1) return true;
  const isWeakest = members
    .slice(1, Math.min(members.length - 1, USUAL_OPTION_COUNT))
    .every((member) => member.label.separation > label.separation);
  if (label.separation === SEPARATION.none) {
    return members.slice(1, -1).every((member) => member.label.separation >= SEPARATION.space);
  }
  const isUnlikely =
    members.length > USUAL_OPTION_COUNT || (!label.isPunctuated && !haveSameStyle(label, first));
  return isWeakest && isUnlikely;
}

/** Rejects letters in running text: `Compare (a) mass and (b) weight`, `A is larger than B` */
function hasEnoughMembers(members: Candidate[]): boolean {
  const { label, line } = members[0];
  if (members.length < 2) return false;
  const isAtBoundary = isAtTextBoundary(line.folded, label);
  if (label.isPunctuated)
    return isAtBoundary || members.length > 2 || members[1].lineIndex > members[0].lineIndex;
  if (label.separation !== SEPARATION.lineStart && members.length < USUAL_OPTION_COUNT) return false;
  const second = members[1];
  if (second.label.separation >= SEPARATION.gap || members.length >= USUAL_OPTION_COUNT) return true;
  const isBeforeWord = isCasedLetter(line.folded.charAt(skipSpaces(line.folded, label.end)));
  return second.label.separation === SEPARATION.space && (label.delimiter !== '' || !isBeforeWord);
}

/** Follows the alphabet from first, taking the best candidate for each letter. */
export function buildLetterSequence(candidates: Candidate[], first: Candidate): LetterSequence | null {
  const members = [first];
  for (;;) {
    const letterIndex = members[members.length - 1].label.letterIndex + 1;
    const next =
      findBestCandidate(candidates, members, letterIndex) ??
      findBestCandidate(candidates, members, letterIndex + 1);
    if (!next) break;
    members.push(next);
  }
  while (members.length > 1 && isLastMemberText(members)) members.pop();
  if (!hasEnoughMembers(members)) return null;
  const score = members.reduce((sum, { label }) => sum + rankLabel(label, first.label), 0);
  if (!isMemberAccess(first.line.folded, first.label)) return { members, score };
  return members[1].label.isUpperCase ? null : { members, score: score - MEMBER_ACCESS_PENALTY };
}
