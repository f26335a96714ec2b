import type { CardStatus, PreviewCard } from '@/services/library/previewCard';
import type { AnswerSource, ReviewReason } from '@/types/import';
import { validateQuestion } from '@/utils/validateQuestion';

export const STATUS_BADGE_LABELS: Record<Exclude<CardStatus, 'ready'>, string> = {
  unanswered: 'No answer',
  invalid: 'Incomplete',
  unconfirmed: 'Check this',
  missingImage: 'Picture missing',
};

const SOURCE_LABELS: Record<AnswerSource, string> = {
  label: 'on the answer line',
  parentheses: 'in parentheses',
  key: 'in the answer key',
  bareLetter: 'after the question',
  asterisk: 'with an asterisk',
  formatting: 'by formatting',
};

/** Returns null for a reason that the card's status already explains. */
function describeReason(reason: ReviewReason): string | null {
  switch (reason.code) {
    case 'unusableAnswer':
      return `The document's answer, “${reason.answerText}”, is not one of the options.`;
    case 'unmatchedKey':
      return 'The answer key could not be matched to this question.';
    case 'conflictingAnswers': {
      const answers = reason.answers.map(
        ({ source, answerText }) => `${answerText} ${SOURCE_LABELS[source]}`,
      );
      return `The document gives ${answers.join(' but ')}.`;
    }
    case 'irregularOptions':
      return 'Some option letters are missing or repeated, so check the options and the answer.';
    default:
      return null;
  }
}

function describeNextStep({ status, content }: PreviewCard): string {
  switch (status) {
    case 'unanswered':
      return 'Tap the correct option.';
    case 'invalid':
      return `${validateQuestion(content)[0].message} Edit the card to fix it.`;
    case 'unconfirmed':
      return 'Tap options to mark or unmark them, then confirm.';
    case 'missingImage':
      return 'Pictures and equations are not imported. You can save it anyway.';
    case 'ready':
      return 'Tap options to mark or unmark them.';
  }
}

/** Returns why the card was flagged and what to do about it. */
export function describeReview(card: PreviewCard): string {
  return [...card.reviewReasons.map(describeReason), describeNextStep(card)].filter(Boolean).join(' ');
}
