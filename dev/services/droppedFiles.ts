import type { IncomingFiles } from '@/types/services';

import { wrapBrowserFile } from './browserFile';

/** A file dropped on the page stands in for a file opened from another app. */
export const droppedFiles: IncomingFiles = {
  subscribe(listener) {
    function deliverFiles(event: DragEvent): void {
      event.preventDefault();
      for (const file of event.dataTransfer?.files ?? []) listener(wrapBrowserFile(file));
    }

    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    document.addEventListener('drop', deliverFiles, { signal });
    return () => controller.abort();
  },
};
