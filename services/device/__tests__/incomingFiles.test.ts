import { Platform } from 'react-native';

import { incomingFiles } from '../incomingFiles';

// The native modules keep the latest URL and the latest SEND intent until JavaScript clears them.
const mockNative = { url: null, payloads: [], urlHandlers: new Set() };

function mockRequireAppGroup() {
  if (Platform.OS === 'ios') throw new Error('FailedToResolveAppGroupIdException');
}

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.url,
  clearInitialURL: () => {
    mockNative.url = null;
  },
  addEventListener: (_type, handler) => {
    mockNative.urlHandlers.add(handler);
    return { remove: () => mockNative.urlHandlers.delete(handler) };
  },
}));

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => {
    mockRequireAppGroup();
    return mockNative.payloads;
  },
  clearSharedPayloads: () => {
    mockRequireAppGroup();
    mockNative.payloads = [];
  },
}));

function emitUrlEvent(url) {
  mockNative.urlHandlers.forEach((handler) => handler({ url }));
}

function openUrl(url) {
  mockNative.url = url;
  emitUrlEvent(url);
}

function sendPayload(value, shareType = 'file') {
  mockNative.payloads = [{ value, shareType }];
  emitUrlEvent('quizleaf://expo-sharing');
}

function subscribeToNames() {
  const names = [];
  const unsubscribe = incomingFiles.subscribe((file) => names.push(file.name));
  return { names, unsubscribe };
}

beforeEach(() => Object.assign(mockNative, { url: null, payloads: [], urlHandlers: new Set() }));
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['android', 'content://chat.files/cache/Biology.tiku'],
  ['ios', 'file:///private/mock/Documents/Inbox/Biology.tiku'],
])('a file opened on %s', (platform, url) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('is delivered when it launched the app', () => {
    openUrl(url);
    expect(subscribeToNames().names).toEqual(['Biology.tiku']);
  });

  it('is delivered while the app is running', () => {
    const { names } = subscribeToNames();
    openUrl(url);
    expect(names).toEqual(['Biology.tiku']);
  });

  it('is delivered once when its event was queued during subscribe', () => {
    mockNative.url = url;
    const { names } = subscribeToNames();
    emitUrlEvent(url);
    expect(names).toEqual(['Biology.tiku']);
  });

  it('is delivered again when the user opens it again', () => {
    openUrl(url);
    const { names } = subscribeToNames();
    openUrl(url);
    expect(names).toEqual(['Biology.tiku', 'Biology.tiku']);
  });

  it('is not delivered to a second subscription after it launched the app', () => {
    openUrl(url);
    subscribeToNames().unsubscribe();
    expect(subscribeToNames().names).toEqual([]);
  });

  it('is not delivered to a second subscription after an event', () => {
    const { unsubscribe } = subscribeToNames();
    openUrl(url);
    unsubscribe();
    expect(subscribeToNames().names).toEqual([]);
  });

  it('goes to the next subscription after unsubscribe', () => {
    const previous = subscribeToNames();
    previous.unsubscribe();
    openUrl(url);
    expect([previous.names, subscribeToNames().names]).toEqual([[], ['Biology.tiku']]);
  });
});

describe('an Android SEND intent', () => {
  const uri = 'content://chat.files/cache/Biology.docx';

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('is delivered when it launched the app', () => {
    sendPayload(uri);
    expect(subscribeToNames().names).toEqual(['Biology.docx']);
  });

  it('is delivered while the app is running', () => {
    const { names } = subscribeToNames();
    sendPayload(uri);
    expect(names).toEqual(['Biology.docx']);
  });

  it('is not delivered again with the next file', () => {
    const { names } = subscribeToNames();
    sendPayload(uri);
    openUrl('content://chat.files/cache/Chemistry.tiku');
    expect(names).toEqual(['Biology.docx', 'Chemistry.tiku']);
  });

  it('is ignored when it carries text', () => {
    sendPayload('Good luck!', 'text');
    expect(subscribeToNames().names).toEqual([]);
  });
});

it("ignores a link in the app's own scheme", () => {
  const { names } = subscribeToNames();
  openUrl('quizleaf://library');
  expect(names).toEqual([]);
});
