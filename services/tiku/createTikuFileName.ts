import { truncateText } from '@/utils/truncateText';

/** 60 code points of up to 4 bytes each, plus the extension, fit the 255-byte file name limit. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Question bank';
/** Control characters, and characters that are reserved in a file system or in a file URI. */
const RESERVED_CHARACTERS = /[\u0000-\u001F\u007F/\\:*?"<>|%#[\]{}^`\s]+/g;

/** Returns a single path segment that is safe on Android, iOS and the recipient's file system. */
export function createTikuFileName(bankName: string): string {
  const baseName = bankName.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || FALLBACK_BASE_NAME}.tiku`;
}
