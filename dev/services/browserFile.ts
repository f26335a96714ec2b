import type { SourceFile } from '@/types/services';

export function wrapBrowserFile(file: File): SourceFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async (maxByteCount) => new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer()),
    // A browser reads the original, so there is no copy.
    deleteCopy: () => undefined,
  };
}
