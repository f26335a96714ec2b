// Jest cannot start a worklet runtime. This mock runs the worker's code on the test's thread and copies
// each message, so no class instance survives the transfer.
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => ({})),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (nextValue) => {
      value = nextValue;
    },
  }),
  scheduleOnRuntime: (_runtime, worklet, job) => setTimeout(() => worklet(job), 0),
  scheduleOnRN: (callback, message) => setTimeout(callback, 0, JSON.parse(JSON.stringify(message))),
}));

const BYTES = Uint8Array.of(1, 2, 3);
const RESULT = { questions: [], excludedItems: [{ stem: '简述细胞学说', modelAnswer: null }] };
const originalSetTimeout = setTimeout;

const waitForTimeout = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

function mockParser(parseDocument) {
  jest.doMock('@/services/import/parseDocument', () => ({ parseDocument }));
}

function parseInWorker({ bytes = BYTES, onProgress = () => {}, isCancelled = () => false } = {}) {
  const { parseDocumentInWorker } = jest.requireActual('../worker/parseDocumentInWorker');
  return parseDocumentInWorker(bytes, onProgress, isCancelled);
}

beforeEach(() => jest.resetModules());
afterEach(() => {
  // The worker's timer guard replaces setTimeout.
  globalThis.setTimeout = originalSetTimeout;
});

it("resolves to the parser's result", async () => {
  mockParser(async () => RESULT);
  expect(await parseInWorker()).toEqual(RESULT);
});

it('reports progress in order', async () => {
  mockParser(async (_bytes, onProgress) => {
    [1, 2].forEach((processedCount) => onProgress({ processedCount, totalCount: 2 }));
    return RESULT;
  });
  const onProgress = jest.fn();
  await parseInWorker({ onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    { processedCount: 1, totalCount: 2 },
    { processedCount: 2, totalCount: 2 },
  ]);
});

it('loads the parser only when the worklet runs', async () => {
  const loadParser = jest.fn(() => ({ parseDocument: async () => RESULT }));
  jest.doMock('@/services/import/parseDocument', loadParser);
  const pendingResult = parseInWorker();
  expect(loadParser).not.toHaveBeenCalled();
  await pendingResult;
});

it('creates one runtime for all imports', async () => {
  mockParser(async () => RESULT);
  await parseInWorker();
  await parseInWorker();
  expect(jest.requireMock('react-native-worklets').createWorkletRuntime).toHaveBeenCalledTimes(1);
});

describe('cancellation', () => {
  it('rejects without waiting for the parser', async () => {
    mockParser(() => new Promise(() => {}));
    await expect(parseInWorker({ isCancelled: () => true })).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('reaches the parser', async () => {
    const parseDocument = jest.fn(() => new Promise(() => {}));
    mockParser(parseDocument);
    await Promise.allSettled([parseInWorker({ isCancelled: () => true })]);
    const [, , isCancelledInWorker] = parseDocument.mock.lastCall;
    expect(isCancelledInWorker()).toBe(true);
  });

  it('discards the messages that were already sent', async () => {
    mockParser(async (_bytes, onProgress) => {
      onProgress({ processedCount: 1, totalCount: 1 });
      return RESULT;
    });
    const onProgress = jest.fn();
    const pendingResult = parseInWorker({ onProgress, isCancelled: () => true });
    await expect(pendingResult).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('does not affect an overlapping import', async () => {
    mockParser(async (bytes, _onProgress, isCancelled) => {
      await waitForTimeout(100);
      return { firstByte: bytes[0], wasCancelled: isCancelled() };
    });
    const [, second] = await Promise.allSettled([
      parseInWorker({ bytes: Uint8Array.of(1), isCancelled: () => true }),
      parseInWorker({ bytes: Uint8Array.of(2) }),
    ]);
    expect(second.value).toEqual({ firstByte: 2, wasCancelled: false });
  });
});

describe('failure', () => {
  it('arrives as an ImportError with the same code and message', async () => {
    const { ImportError } = jest.requireActual('@/services/import/importError');
    mockParser(() => Promise.reject(new ImportError('passwordProtected', 'fEncrypted=1')));
    const error = await parseInWorker().catch((reason) => reason);
    expect(error).toBeInstanceOf(ImportError);
    expect(error).toMatchObject({ code: 'passwordProtected', message: 'fEncrypted=1' });
  });

  function throwRangeError() {
    throw new RangeError('offset=9');
  }

  it.each([
    ['the parser throws', () => mockParser(throwRangeError)],
    ['a timer callback throws', () => mockParser(() => new Promise(() => setTimeout(throwRangeError, 0)))],
    ['the parser fails to load', () => jest.doMock('@/services/import/parseDocument', throwRangeError)],
    [
      'the runtime fails to start',
      () =>
        jest.requireMock('react-native-worklets').createWorkletRuntime.mockImplementation(throwRangeError),
    ],
  ])('has code=workerFailed when %s', async (_description, mockFailure) => {
    mockFailure();
    await expect(parseInWorker()).rejects.toMatchObject({
      code: 'workerFailed',
      message: expect.stringContaining('RangeError: offset=9'),
    });
  });

  it('leaves the worker usable', async () => {
    const parseWithTimerError = () => new Promise(() => setTimeout(throwRangeError, 0));
    mockParser(jest.fn().mockImplementationOnce(parseWithTimerError).mockResolvedValue(RESULT));
    await Promise.allSettled([parseInWorker()]);
    expect(await parseInWorker()).toEqual(RESULT);
  });
});
