export type TikuErrorCode = 'newerVersion' | 'notUtf8' | 'malformed' | 'invalidContent' | 'tooLarge';

/** An expected .tiku failure. code selects the user's message; message is for developers. */
export class TikuError extends Error {
  readonly code: TikuErrorCode;
  /** The location of the first invalid value, such as ['questions', 4, 'stem']. */
  readonly path: PropertyKey[];

  constructor(code: TikuErrorCode, message: string, path: PropertyKey[] = []) {
    super(message);
    this.name = 'TikuError';
    this.code = code;
    this.path = path;
  }
}
