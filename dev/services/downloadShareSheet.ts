import type { ShareSheet } from '@/types/services';

/** A download stands in for the share sheet. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({ fileName, text }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves nothing in a cache.
  deleteExportedFiles: async () => undefined,
};
