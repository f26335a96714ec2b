import { createWordPattern, listWords } from '../text/words';
import { CHAPTER_WORDS, INSTRUCTION_WORDS, KEY_HEADINGS } from '../vocabulary';
import { matchHeading, TYPE_PATTERN } from './headings';

const MAX_KEY_HEADING_LENGTH = 60;
const KEY_WORDS = listWords(KEY_HEADINGS);
const KEY_WORD = createWordPattern(KEY_HEADINGS);
/** The key words that contain no other key word, for a quick first test. */
const SHORTEST_KEY_WORDS = KEY_WORDS.filter(
  (word) => !KEY_WORDS.some((other) => other !== word && word.includes(other)),
);
/** `Answer key`, `[单选题答案]`, `Paper 2 answers:` */
const ENDS_WITH_KEY_WORD = new RegExp(`(?:^|[^a-z])${KEY_WORD}[\\s:\\])\\-—=*]*$`);
/** `Answers to chapter 3`, `Answer key: Paper 2`, `参考答案(A卷)` */
const STARTS_WITH_KEY_WORD = new RegExp(
  `^\\s*${KEY_WORD}\\s*(?:[(\\-–—]|to |for |:? ?${createWordPattern(CHAPTER_WORDS)} ?\\d|${TYPE_PATTERN})`,
);
const INSTRUCTION = new RegExp(createWordPattern(INSTRUCTION_WORDS));
/** `一、BADC`, `True or False: T F T`. Group 1 is the caption. */
const CAPTIONED_SEQUENCE = /^(.{1,30}?(?:[^ -~√×]|[.:)\t])\s*)[A-HT√×][A-HT√×\s,、]*[A-HT√×]$/;

/** Returns the index of the answers without numbers that follow a section's heading on its line, or -1. */
export function findCaptionedSequence(folded: string): number {
  const caption = CAPTIONED_SEQUENCE.exec(folded)?.[1];
  return caption && matchHeading(caption.trimEnd()) ? caption.length : -1;
}

/** True when the line could introduce an answer key. The lines below it decide whether it does. */
export function isKeyHeading(folded: string): boolean {
  if (folded.length > MAX_KEY_HEADING_LENGTH) return false;
  const text = folded.toLowerCase();
  if (!SHORTEST_KEY_WORDS.some((word) => text.includes(word))) return false;
  return (ENDS_WITH_KEY_WORD.test(text) || STARTS_WITH_KEY_WORD.test(text)) && !INSTRUCTION.test(text);
}
