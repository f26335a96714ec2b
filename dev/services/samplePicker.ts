import { Asset } from 'expo-asset';

import type { FilePicker } from '@/types/services';

import cellBiology from '../samples/cell-biology.docx';
import computerBasics from '../samples/computer-basics-zh.docx';
import firstAid from '../samples/first-aid.doc';
import geography from '../samples/geography-zh.doc';
import needsReview from '../samples/needs-review.docx';
import { wrapBrowserFile } from './browserFile';

const SAMPLE_ASSETS: Record<string, number> = {
  'cell-biology.docx': cellBiology,
  'first-aid.doc': firstAid,
  'computer-basics-zh.docx': computerBasics,
  'geography-zh.doc': geography,
  'needs-review.docx': needsReview,
};

const DIALOG_HTML = `
  <strong>Pick your own file</strong>
  <input type="file" aria-label="Your own file">
  <strong>Or try a sample</strong>
  <form method="dialog" style="display: contents">
    ${Object.keys(SAMPLE_ASSETS)
      .map((name) => `<button value="${name}">${name}</button>`)
      .join('')}
    <button value="">Cancel</button>
  </form>`;

async function loadSample(name: string): Promise<File> {
  const response = await fetch(Asset.fromModule(SAMPLE_ASSETS[name]).uri);
  return new File([await response.blob()], name);
}

/** Stands in for the system picker with a dialog that also offers the sample documents. */
export const samplePicker: FilePicker = {
  async pickFile() {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.className = 'sample-picker';
    dialog.innerHTML = DIALOG_HTML;
    dialog.addEventListener('change', () => dialog.close());
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    dialog.remove();

    const file = dialog.returnValue
      ? await loadSample(dialog.returnValue)
      : dialog.querySelector('input')?.files?.[0];
    return file ? wrapBrowserFile(file) : null;
  },
};
