import { normalizeOption } from './normalizeText';
import { compileAlternatives } from './patterns';

export interface PhraseGroup {
  /** A cheap pattern that matches folded text whenever one of phrases matches its normalised form. */
  precheck: RegExp;
  phrases: string[];
}

/**
 * Returns a predicate that tests whether the result of foldText has a phrase of one of groups. Most text
 * fails every precheck and is never normalised.
 */
export function createPhraseMatcher(groups: PhraseGroup[]): (foldedText: string) => boolean {
  const rules = groups.map(({ precheck, phrases }) => ({ precheck, phrase: compileAlternatives(phrases) }));
  return (foldedText) =>
    rules.some(
      ({ precheck, phrase }) => precheck.test(foldedText) && phrase.test(normalizeOption(foldedText)),
    );
}
