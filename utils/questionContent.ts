import { IMAGE_PLACEHOLDER } from '@/constants/question';
import type { QuestionContent } from '@/types/question';

/** Drops every field that is not part of QuestionContent. */
export function pickQuestionContent({
  type,
  stem,
  options,
  correct,
  explanation,
}: QuestionContent): QuestionContent {
  return { type, stem, options, correct, explanation };
}

/** True when the stem or an option had a picture that the importer could not keep. */
export function hasMissingImage({ stem, options }: QuestionContent): boolean {
  return stem.includes(IMAGE_PLACEHOLDER) || options.some((option) => option.includes(IMAGE_PLACEHOLDER));
}
