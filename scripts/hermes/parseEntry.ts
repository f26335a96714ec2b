/** Runs inside Hermes. See parseOnHermes.ts. */
import { ImportError, type ImportErrorCode } from '@/services/import/importError';
import { parseDocument } from '@/services/import/parseDocument';
import type { ParseResult } from '@/types/import';

export type ParseOutcome = ParseResult | { errorCode: ImportErrorCode; message: string };

export async function run(bytes: Uint8Array, isCancelled = (): boolean => false): Promise<ParseOutcome> {
  try {
    return await parseDocument(bytes, () => {}, isCancelled);
  } catch (error) {
    if (error instanceof ImportError) return { errorCode: error.code, message: error.message };
    throw error;
  }
}
