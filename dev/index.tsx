import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { QuizleafApp } from '@/app/QuizleafApp';
import { openConnection } from '@/services/device/openConnection';
import { parseDocument } from '@/services/import/parseDocument';
import type { AppServices } from '@/types/services';

import { downloadShareSheet } from './services/downloadShareSheet';
import { droppedFiles } from './services/droppedFiles';
import { parseFixedParagraphs } from './services/fakeParser';
import { samplePicker } from './services/samplePicker';

const usesFakeParser = new URLSearchParams(location.search).get('parser') === 'fake';

const services: AppServices = {
  openConnection,
  parseDocument: usesFakeParser ? parseFixedParagraphs : parseDocument,
  filePicker: samplePicker,
  shareSheet: downloadShareSheet,
  incomingFiles: droppedFiles,
  haptics: { playEffect: (effect) => console.debug(`haptics: effect=${effect}`) },
  getCurrentTime: () => Date.now(),
  createSeed: () => crypto.getRandomValues(new Uint32Array(1))[0],
};

function PreviewApp(): ReactElement {
  return <QuizleafApp services={services} />;
}

registerRootComponent(PreviewApp);
