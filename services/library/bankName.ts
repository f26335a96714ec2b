import { SUPPORTED_EXTENSION } from '@/constants/files';
import { MAX_BANK_NAME_LENGTH } from '@/constants/limits';
import { truncateText } from '@/utils/truncateText';

const FALLBACK_BANK_NAME = 'Imported bank';

/** Returns the message for an invalid name, or null. Surrounding whitespace does not count. */
export function validateBankName(name: string): string | null {
  const characterCount = Array.from(name.trim()).length;
  if (characterCount === 0) return 'Enter a name for this bank.';
  return characterCount > MAX_BANK_NAME_LENGTH ? `Use at most ${MAX_BANK_NAME_LENGTH} characters.` : null;
}

/** Returns fileName without its extension, as a valid bank name. */
export function deriveBankName(fileName: string | null): string {
  const baseName = (fileName ?? '').replace(SUPPORTED_EXTENSION, '').trim();
  return truncateText(baseName, MAX_BANK_NAME_LENGTH) || FALLBACK_BANK_NAME;
}

/** Appends " (2)", " (3)" and so on until name is not in existingNames, shortening it to fit the limit. */
export function createUniqueName(name: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames);
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateText(name, MAX_BANK_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
