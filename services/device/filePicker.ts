import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FileKind, FilePicker } from '@/types/services';

import { hasErrorCode } from './hasErrorCode';
import { createSourceFile } from './sourceFile';

const WORD_MIME_TYPES = [
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

function getMimeTypes(kind: FileKind): string[] {
  // File providers do not know the .tiku extension, so any narrower filter can hide the file.
  if (kind === 'tiku') return ['*/*'];
  // Android keeps the type that a download was served with. On iOS octet-stream matches every file.
  return Platform.OS === 'android' ? [...WORD_MIME_TYPES, 'application/octet-stream'] : WORD_MIME_TYPES;
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    try {
      // Android reads the original in place. iOS has already made a copy, and copyToCacheDirectory
      // would return a second one and leave the first on disk.
      const result = await getDocumentAsync({ type: getMimeTypes(kind), copyToCacheDirectory: false });
      if (result.canceled) return null;
      const [{ uri, name }] = result.assets;
      return createSourceFile(uri, name);
    } catch (error) {
      // After a double tap, the first call receives the file.
      if (hasErrorCode(error, 'ERR_PICKING_IN_PROGRESS')) return null;
      throw error;
    }
  },
};
