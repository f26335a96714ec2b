import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingFiles } from '@/types/services';

import { createSourceFile } from './sourceFile';

/**
 * Returns and clears the latest URL that the system opened in the app. getInitialURL cannot be cleared,
 * and on Android it misses an intent that restarts a killed process.
 */
function consumeOpenedUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** Returns and clears the file URIs of the latest Android SEND intent. */
function consumeSharedUris(): string[] {
  // On iOS both calls throw without a share extension, and "Open in Quizleaf" delivers a URL.
  if (Platform.OS !== 'android') return [];
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map((payload) => payload.value);
}

/** False for links in the app's own scheme, such as the one that announces a SEND intent. */
function isFileUri(uri: string | null): uri is string {
  return uri !== null && /^(content|file):\/\//.test(uri);
}

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    function deliverFiles(openedUrl: string | null): void {
      for (const uri of [openedUrl, ...consumeSharedUris()].filter(isFileUri)) {
        listener(createSourceFile(uri));
      }
    }

    const subscription = addEventListener('url', ({ url }) => {
      // The event for launchUrl can still be queued when subscribe delivers that URL.
      const isDelivered = consumeOpenedUrl() !== url && url === launchUrl;
      if (!isDelivered) deliverFiles(url);
    });
    const launchUrl = consumeOpenedUrl();
    deliverFiles(launchUrl);
    return () => subscription.remove();
  },
};
