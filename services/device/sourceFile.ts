import { File, Paths } from 'expo-file-system';

import { SUPPORTED_EXTENSION } from '@/constants/files';
import type { SourceFile } from '@/types/services';

/** Where iOS puts its copies of picked and incoming files, relative to the app's container. */
const COPY_DIRECTORIES = ['tmp/', 'Documents/Inbox/'];

/** The last segment of a content URI is often a row id such as "msf:1042", which is not a name. */
function getNameFromUri(file: File): string | null {
  return SUPPORTED_EXTENSION.test(file.name) ? file.name : null;
}

/**
 * Loads the whole file, so callers check size first: File.open, the only partial read, rejects the
 * content providers of most apps.
 */
async function readBytes(file: File, maxByteCount: number): Promise<Uint8Array> {
  return (await file.bytes()).subarray(0, maxByteCount);
}

/** Decided by location, because another app can send the URI of any file, including the database. */
function isTemporaryCopy(file: File): boolean {
  // Splitting and joining resolves encoded ".." segments. On iOS /var is a link to /private/var.
  const normalizedUri = Paths.join(file.parentDirectory, file.name).replace('file:///private/', 'file:///');
  const container = Paths.document.parentDirectory;
  return COPY_DIRECTORIES.some((directory) => normalizedUri.startsWith(Paths.join(container, directory)));
}

function deleteTemporaryCopy(file: File): void {
  try {
    if (isTemporaryCopy(file)) file.delete();
  } catch {
    // An earlier call or the system has already deleted the copy.
  }
}

/** Wraps a file:// or content:// URI. For a malformed uri, readBytes rejects and this does not throw. */
export function createSourceFile(uri: string, displayName?: string): SourceFile {
  try {
    const file = new File(uri);
    return {
      name: displayName || getNameFromUri(file),
      // Android's document providers report an unknown size as 0.
      size: file.size || null,
      readBytes: (maxByteCount) => readBytes(file, maxByteCount),
      deleteCopy: () => deleteTemporaryCopy(file),
    };
  } catch (error) {
    return { name: null, size: null, readBytes: () => Promise.reject(error), deleteCopy: () => {} };
  }
}
