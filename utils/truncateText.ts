/** Keeps at most maxLength code points, so that a surrogate pair is never split, and trims the end. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}
