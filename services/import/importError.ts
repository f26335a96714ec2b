export type ImportErrorCode =
  | 'cancelled'
  /** The file is larger than MAX_FILE_BYTES. */
  | 'fileTooLarge'
  /** The decompressed content exceeds its limit. */
  | 'contentTooLarge'
  | 'tooManyQuestions'
  | 'passwordProtected'
  | 'damaged'
  /** Formats that Word opens but the readers do not. */
  | 'word95'
  | 'rtf'
  | 'html'
  | 'wordXml'
  | 'altChunk'
  /** Any other kind of file, such as a PDF, a spreadsheet or plain text. */
  | 'notWordDocument'
  | 'noQuestions'
  /** The worker failed for a reason that is not known to be the document. */
  | 'workerFailed';

/** An expected import failure. code selects the user's message; message is for developers. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}
