import { ImportError } from '@/services/import/importError';
import type { ParseResult } from '@/types/import';

import type { ParseOutcome } from './parseEntry';
import { runOnHermes } from './runOnHermes';

/** Runs parseDocument on Hermes. An ImportError raised there is raised again here. */
export async function parseOnHermes(bytes: Uint8Array): Promise<ParseResult> {
  const { result } = await runOnHermes<ParseOutcome>(require.resolve('./parseEntry'), bytes);
  if ('errorCode' in result) throw new ImportError(result.errorCode, result.message);
  return result;
}
