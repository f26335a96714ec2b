export type TikuErrorCode = 'newerVersion' | 'notUtf8' | 'malformed' | 'invalidContent' | 'tooLarge';

/** An expected .tiku failure. code selects the user's message; message is for developers. */
export class TikuError extends Error {
  readonly code: TikuErrorCode;
  /** One-based number of the first invalid question, when the fault lies in a question. */
  readonly questionNumber: number | null;

  constructor(code: TikuErrorCode, message: string, questionNumber: number | null = null) {
    super(message);
    this.name = 'TikuError';
    this.code = code;
    this.questionNumber = questionNumber;
  }
}
