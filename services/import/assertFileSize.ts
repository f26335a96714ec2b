import { MAX_FILE_BYTES } from '@/constants/limits';

import { ImportError } from './importError';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError('fileTooLarge', `byteCount=${byteCount} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`);
  }
}
