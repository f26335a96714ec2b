/** OPTION_LETTERS[index] is the label of the option at index. */
export const OPTION_LETTERS = 'ABCDEFGH';

export const TRUE_FALSE_OPTIONS: readonly string[] = ['True', 'False'];

/** Replaces a picture or an embedded object in imported text. */
export const IMAGE_PLACEHOLDER = '[image]';
