import type { ExcludedItem, QuestionDraft, ReviewReason } from '@/types/import';
import type { EditableQuestion, QuestionContent } from '@/types/question';
import { hasMissingImage, pickQuestionContent } from '@/utils/questionContent';
import { validateQuestion } from '@/utils/validateQuestion';

/** The most urgent thing that a card needs from the user. */
export type CardStatus = 'unanswered' | 'invalid' | 'unconfirmed' | 'missingImage' | 'ready';

/** One question in the import preview. */
export interface PreviewCard {
  content: EditableQuestion;
  /** The importer's reasons, less those that the user has confirmed. */
  reviewReasons: ReviewReason[];
  status: CardStatus;
  /** Stays true after a fix, so that a second tap can still change the answer. */
  wasFlagged: boolean;
}

function requiresConfirmation({ code }: ReviewReason): boolean {
  return code === 'conflictingAnswers' || code === 'irregularOptions';
}

function getCardStatus(content: QuestionContent, reviewReasons: ReviewReason[]): CardStatus {
  if (content.correct.length === 0) return 'unanswered';
  if (validateQuestion(content).length > 0) return 'invalid';
  if (reviewReasons.some(requiresConfirmation)) return 'unconfirmed';
  return hasMissingImage(content) ? 'missingImage' : 'ready';
}

function buildCard(
  content: QuestionContent,
  reviewReasons: ReviewReason[],
  wasFlagged: boolean,
): PreviewCard {
  const status = getCardStatus(content, reviewReasons);
  return { content, reviewReasons, status, wasFlagged: wasFlagged || status !== 'ready' };
}

export function createCardFromDraft(draft: QuestionDraft): PreviewCard {
  return buildCard(pickQuestionContent(draft), draft.reviewReasons, false);
}

/** The user supplies the options. The model answer becomes the explanation. */
export function createCardFromExcludedItem({ stem, modelAnswer }: ExcludedItem): PreviewCard {
  return buildCard(
    { type: 'single', stem, options: ['', ''], correct: [], explanation: modelAnswer },
    [],
    true,
  );
}

export function editCard(card: PreviewCard, content: EditableQuestion): PreviewCard {
  return buildCard(content, card.reviewReasons, card.wasFlagged);
}

export function confirmCard(card: PreviewCard): PreviewCard {
  if (card.status !== 'unconfirmed') return card;
  const reviewReasons = card.reviewReasons.filter((reason) => !requiresConfirmation(reason));
  return buildCard(card.content, reviewReasons, true);
}
