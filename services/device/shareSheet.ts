import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/types/services';

import { hasErrorCode } from './hasErrorCode';

/** Keyed by bankId, so the exports of a renamed bank stay in one directory. */
function getExportDirectory(bankId: string): Directory {
  return new Directory(Paths.cache, 'exports', bankId);
}

export const shareSheet: ShareSheet = {
  // The file outlives this call, because the receiving app may read it after the sheet has closed.
  async shareFile({ bankId, fileName, text }) {
    const directory = getExportDirectory(bankId);
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, fileName);
    file.write(text);
    try {
      // Android lists only the apps that accept mimeType, and no other app knows the .tiku type.
      await shareAsync(file.uri, { mimeType: 'application/octet-stream', dialogTitle: fileName });
    } catch (error) {
      // After a double tap, the first call has opened the sheet.
      if (!hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error;
    }
  },

  async deleteExportedFiles(bankId) {
    const directory = getExportDirectory(bankId);
    if (directory.exists) directory.delete();
  },
};
