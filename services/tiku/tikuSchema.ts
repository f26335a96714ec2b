import { z } from 'zod';

import { MAX_OPTION_COUNT } from '@/constants/limits';
import { validateBankName } from '@/services/library/bankName';
import { sortAscending } from '@/utils/sortAscending';
import { validateQuestion } from '@/utils/validateQuestion';

export const TIKU_VERSION = 1;

/** A NUL or an unpaired surrogate. SQLite would not return either unchanged. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const textSchema = z.string().refine((text) => !UNSTORABLE_CHARACTER.test(text));

/** Checked before the items, because zod would otherwise record an issue for each of millions of them. */
const shortListSchema = z.array(z.unknown()).max(MAX_OPTION_COUNT);

const questionSchema = z
  .object({
    type: z.enum(['single', 'multiple', 'truefalse']),
    stem: textSchema,
    options: shortListSchema.pipe(z.array(textSchema)),
    correct: shortListSchema.pipe(z.array(z.int())).transform(sortAscending),
    explanation: textSchema.nullable().default(null),
  })
  .refine((question) => validateQuestion(question).length === 0);

/** The fields that every version has, and what is needed to enforce limits before the full check. */
export const tikuHeaderSchema = z.object({
  format: z.literal('tiku'),
  version: z.int().positive(),
  questions: z.unknown().optional(),
});

export const tikuFileSchema = z.object({
  format: z.literal('tiku'),
  version: z.literal(TIKU_VERSION),
  bank: z.object({ name: textSchema.refine((name) => validateBankName(name) === null) }),
  questions: z.array(questionSchema),
});

export type TikuFile = z.output<typeof tikuFileSchema>;
