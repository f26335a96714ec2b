import type { z } from 'zod';

import { MAX_QUESTION_COUNT } from '@/constants/limits';
import type { BankContent } from '@/types/bank';

import { TikuError } from './tikuError';
import { TIKU_VERSION, tikuFileSchema, tikuHeaderSchema } from './tikuSchema';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new TikuError('notUtf8', `bytes are not valid UTF-8: ${error}`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new TikuError('malformed', `text is not valid JSON: ${error}`);
  }
}

function parseWithSchema<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0];
  throw new TikuError('invalidContent', `path=${path.join('.')} is invalid: ${message}`, path);
}

/** Throws a TikuError. The version is checked first, because a newer file may have another schema. */
export function decodeTiku(bytes: Uint8Array): BankContent {
  const json = parseJson(decodeText(bytes));
  const { version, questions } = parseWithSchema(tikuHeaderSchema, json);
  if (version > TIKU_VERSION) {
    throw new TikuError('newerVersion', `version=${version} is newer than TIKU_VERSION=${TIKU_VERSION}`);
  }
  if (Array.isArray(questions) && questions.length > MAX_QUESTION_COUNT) {
    throw new TikuError('tooLarge', `questions.length=${questions.length} exceeds ${MAX_QUESTION_COUNT}`);
  }
  const file = parseWithSchema(tikuFileSchema, json);
  return { name: file.bank.name, questions: file.questions };
}
