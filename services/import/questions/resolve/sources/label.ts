import type { Item } from '../../assemble/buildItem';
import { parseAnswerValue } from '../../text/answerValue';
import { foldText } from '../../text/foldText';
import { createWordPattern } from '../../text/words';
import { CONCLUSION_LABELS } from '../../vocabulary';

const CONCLUSION_LENGTH = 40;
/** The end of an explanation: `故选B。`, `So the answer is B.` */
const CONCLUSION = new RegExp(
  `${createWordPattern(CONCLUSION_LABELS)}[ :]{0,2}\\(?([A-H]{1,8})\\)?[.。]?$`,
  'i',
);

/**
 * Returns the values of the item's answer labels. Without one, an explanation serves as the label when it
 * consists of an answer (`Solution: B`) or ends with one.
 */
export function findLabelAnswers({ answerTexts, explanationLines, options }: Item): string[] {
  if (answerTexts.length > 0 || explanationLines.length === 0 || options.length === 0) return answerTexts;
  if (parseAnswerValue(foldText(explanationLines[0]))?.kind === 'letters') return [explanationLines[0]];
  const ending = foldText(explanationLines[explanationLines.length - 1].slice(-CONCLUSION_LENGTH));
  const letters = CONCLUSION.exec(ending)?.[1];
  return letters ? [letters] : [];
}
