import { SUPPORTED_EXTENSION } from '@/constants/files';
import { MAX_FILE_BYTES } from '@/constants/limits';
import { assertFileSize } from '@/services/import/assertFileSize';
import { detectFileFormat } from '@/services/import/detectFileFormat';
import type { ServiceContext } from '@/services/serviceContext';
import { decodeTiku } from '@/services/tiku/decodeTiku';
import type { BankContent } from '@/types/bank';
import type { ParseProgress, ParseResult } from '@/types/import';
import type { FileKind, SourceFile } from '@/types/services';

import { resolveBankName } from './bankCommands';
import { deriveBankName } from './bankName';

export interface ImportRequest {
  file: SourceFile;
  /** What the user asked the picker for. Null for a file from another app. */
  pickedKind: FileKind | null;
}

export interface WordImport extends ParseResult {
  sourceType: 'doc' | 'docx';
  name: string;
}

export interface TikuImport extends BankContent {
  sourceType: 'tiku';
}

/** True when the user takes the file for a .tiku, whatever its bytes are. */
export function isTikuExpected({ file, pickedKind }: ImportRequest): boolean {
  const extension = file.name?.toLowerCase().match(SUPPORTED_EXTENSION)?.[1];
  return (extension ?? pickedKind) === 'tiku';
}

async function readAndDeleteCopy(file: SourceFile): Promise<Uint8Array> {
  try {
    assertFileSize(file.size ?? 0);
    // The extra byte reveals an oversized file whose provider gives no size.
    const bytes = await file.readBytes(MAX_FILE_BYTES + 1);
    assertFileSize(bytes.length);
    return bytes;
  } finally {
    file.deleteCopy();
  }
}

/** Reads a Word document or a .tiku file, identified by its bytes. Writes nothing. */
export async function readBankFile(
  { database, parseDocument }: ServiceContext,
  request: ImportRequest,
  onProgress: (progress: ParseProgress) => void,
  isCancelled: () => boolean,
): Promise<WordImport | TikuImport> {
  const bytes = await readAndDeleteCopy(request.file);
  const format = detectFileFormat(bytes);
  const isWordContainer = format === 'zip' || format === 'ole';
  if (format === 'json' || (!isWordContainer && isTikuExpected(request))) {
    const { name, questions } = decodeTiku(bytes);
    return { sourceType: 'tiku', name: await resolveBankName(database, name), questions };
  }
  const parseResult = await parseDocument(bytes, onProgress, isCancelled);
  return {
    sourceType: format === 'ole' ? 'doc' : 'docx',
    name: deriveBankName(request.file.name),
    ...parseResult,
  };
}
