import { MAX_FILE_BYTES } from '@/constants/limits';
import type { ServiceContext } from '@/services/serviceContext';
import { getBank } from '@/services/storage/bankRepository';
import { listQuestions } from '@/services/storage/questionRepository';

import { createTikuFileName } from './createTikuFileName';
import { encodeTiku } from './encodeTiku';
import { TikuError } from './tikuError';

/** Opens the share sheet for the bank's .tiku file. Refuses a file that the recipient could not import. */
export async function exportBank({ database, shareSheet }: ServiceContext, bankId: string): Promise<void> {
  const { name } = await getBank(database, bankId);
  const text = encodeTiku({ name, questions: await listQuestions(database, bankId) });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_FILE_BYTES) {
    throw new TikuError('tooLarge', `byteCount=${byteCount} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`);
  }
  await shareSheet.shareFile({ bankId, fileName: createTikuFileName(name), text });
}
