// These functions take folded text. A character is '' beyond either end of a string, as charAt returns it.

export const BULLETS = '•●○◯◦·▪■□☐';

export function isSpace(character: string): boolean {
  return character === ' ' || character === '\t';
}

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** True for a letter of a script with case, in which words are separated by spaces. */
export function isCasedLetter(character: string): boolean {
  if (character < '\u0080') {
    return (character >= 'a' && character <= 'z') || (character >= 'A' && character <= 'Z');
  }
  return character < '\u2000' && character.toLowerCase() !== character.toUpperCase();
}

export function isLowerCase(character: string): boolean {
  return character !== character.toUpperCase();
}

export function isIdeograph(character: string): boolean {
  return character >= '\u3400' && character <= '\u9fff';
}

export function isOneOf(character: string, characters: string): boolean {
  return character !== '' && characters.includes(character);
}

/** Returns the first index at or after start that is not a space. */
export function skipSpaces(text: string, start: number): number {
  let index = start;
  while (isSpace(text.charAt(index))) index += 1;
  return index;
}

/** Returns the start of the spaces that end at end. */
export function skipSpacesBackward(text: string, end: number): number {
  let index = end;
  while (isSpace(text.charAt(index - 1))) index -= 1;
  return index;
}

/** True when a tab or several spaces, which separate columns, end at index. */
export function hasGapBefore(text: string, index: number): boolean {
  const previous = text.charAt(index - 1);
  return previous === '\t' || (previous === ' ' && isSpace(text.charAt(index - 2)));
}

/** Returns the length of the bullet that starts text, with the spaces around it, or 0. */
export function measureBullet(text: string): number {
  const start = skipSpaces(text, 0);
  return isOneOf(text.charAt(start), BULLETS) ? skipSpaces(text, start + 1) : 0;
}
