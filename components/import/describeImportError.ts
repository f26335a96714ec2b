import { MAX_FILE_MEGABYTES, MAX_QUESTION_COUNT } from '@/constants/limits';
import { ImportError, type ImportErrorCode } from '@/services/import/importError';
import { TikuError, type TikuErrorCode } from '@/services/tiku/tikuError';
import { formatNumber } from '@/utils/format';

interface ErrorDescription {
  title: string;
  /** The cause and the remedy. */
  message: string;
}

const UNREADABLE_DOCUMENT = "This document can't be read";
const NO_QUESTIONS = 'No questions recognised in this document';
const DAMAGED_TIKU = 'File is damaged or not a question bank';
const NEWER_TIKU = 'This file was made by a newer version; update the app';

const RESAVE = 'Open it in Word or WPS and save it as .docx.';
const SPLIT = 'Split it into smaller documents.';
const EXPORT_AGAIN = 'Ask the sender to export the bank again.';

const WORD_MESSAGES: Record<ImportErrorCode, string> = {
  cancelled: 'The import was cancelled.',
  fileTooLarge: `It is larger than ${MAX_FILE_MEGABYTES} MB. Remove its pictures or split it into smaller documents.`,
  contentTooLarge: `It holds more text than Quizleaf can read at once. ${SPLIT}`,
  tooManyQuestions: `It has more than ${formatNumber(MAX_QUESTION_COUNT)} questions. ${SPLIT}`,
  passwordProtected: 'It is protected by a password. Open it in Word or WPS and save a copy without one.',
  damaged: 'It is damaged or incomplete. Download it again, or open it in Word or WPS and save a new copy.',
  word95: `It is in the format of Word 95 or earlier. ${RESAVE}`,
  rtf: `It is a Rich Text (RTF) file. ${RESAVE}`,
  html: `It is a web page (HTML). ${RESAVE}`,
  wordXml: `It is a Word XML file. ${RESAVE}`,
  altChunk: `Its text is embedded in another format. ${RESAVE}`,
  notWordDocument: 'It is not a Word document. Quizleaf reads .doc, .docx and .tiku files.',
  workerFailed: 'Quizleaf ran into a problem of its own. Restart the app and try again.',
  noQuestions: 'Quizleaf looks for numbered questions with lettered options or a true/false answer.',
};

const TIKU_MESSAGES: Record<TikuErrorCode, string> = {
  newerVersion: 'Nothing was imported. Open the file again after updating.',
  notUtf8: `It is not UTF-8 text, so another program may have saved it. ${EXPORT_AGAIN}`,
  malformed: `It is cut off, or it is not the JSON text that Quizleaf writes. ${EXPORT_AGAIN}`,
  invalidContent: `It does not hold a Quizleaf bank. ${EXPORT_AGAIN}`,
  tooLarge: `A .tiku file holds up to ${MAX_FILE_MEGABYTES} MB and ${formatNumber(MAX_QUESTION_COUNT)} questions.`,
};

function describeInvalidValue([field, index]: PropertyKey[]): string {
  const subject =
    typeof index === 'number' ? `Question ${formatNumber(index + 1)}` : `Its “${String(field)}” field`;
  return `${subject} is incomplete or not valid. ${EXPORT_AGAIN}`;
}

function describeTikuError({ code, path }: TikuError): ErrorDescription {
  return {
    title: code === 'newerVersion' ? NEWER_TIKU : DAMAGED_TIKU,
    message: path.length > 0 ? describeInvalidValue(path) : TIKU_MESSAGES[code],
  };
}

export function describeImportError(error: unknown, isTikuExpected: boolean): ErrorDescription {
  if (error instanceof TikuError) return describeTikuError(error);
  if (!(error instanceof ImportError)) {
    return {
      title: UNREADABLE_DOCUMENT,
      message: 'It could not be opened. Save a copy on this phone and pick that.',
    };
  }
  if (isTikuExpected) {
    return {
      title: DAMAGED_TIKU,
      message: TIKU_MESSAGES[error.code === 'fileTooLarge' ? 'tooLarge' : 'malformed'],
    };
  }
  return {
    title: error.code === 'noQuestions' ? NO_QUESTIONS : UNREADABLE_DOCUMENT,
    message: WORD_MESSAGES[error.code],
  };
}
