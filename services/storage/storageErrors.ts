/** The database was written by a later release. It is left untouched. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`storedVersion=${storedVersion} is newer than supportedVersion=${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** SQLite's message, then Android's and iOS's for a file write. Expo gives none of them an error code. */
const DISK_FULL_MESSAGE =
  /database or disk is full|ENOSPC|no space left on device|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_MESSAGE.test(String(error));
}

/** Returns the user's message for a failed write. retryInstruction ends the sentence. */
export function describeWriteError(error: unknown, retryInstruction: string): string {
  return isDiskFullError(error)
    ? `Not enough storage — free space and ${retryInstruction}`
    : `That didn't work, and nothing was changed — ${retryInstruction}`;
}
