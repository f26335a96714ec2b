import assert from 'node:assert/strict';
import path from 'node:path';
import { type Context, createContext, runInContext } from 'node:vm';

import type { ParseJob } from '@/services/device/worker/parseJob';
import type { ParseResult } from '@/types/import';

import type { Bundle } from './exportBundle';

/** The id that Bundle Mode gives the entry point of react-native-worklets. */
const LIBRARY_MODULE_ID = -2;

/** Replaces react-native-worklets, whose native part Node cannot load. */
const LIBRARY_STUB = {
  scheduleOnRN: (callback: (message: unknown) => void, message: unknown): void => callback(message),
};

type Worklet = ((job: ParseJob) => void) & { __closure: Record<string, unknown> };
type DefineModule = (factory: (...args: object[]) => void, moduleId: number, dependencies: number[]) => void;
type RequireWorklet = (moduleId: number) => { default: (closure: object) => Worklet };

/** The module id of a generated worklet is its file name. */
function findWorkletModuleId({ sources }: Bundle): number {
  const source = sources.find(
    ({ filePath, text }) => filePath.includes('/.worklets/') && text.includes('startParseJob'),
  );
  assert.ok(source, 'The bundle has no generated module for startParseJob');
  return Number(path.basename(source.filePath, '.js'));
}

/** A Metro module factory. Its sixth argument is the module's exports. */
function defineLibraryStub(...factoryArguments: object[]): void {
  const [, , , , , moduleExports] = factoryArguments;
  Object.assign(moduleExports, LIBRARY_STUB);
}

/**
 * Loads the worklet as the worker does: it evaluates the bundle without running its entry points, in a
 * context that has timers and no other host global, and then requires the worklet's module.
 */
export function loadWorklet(bundle: Bundle): { worklet: Worklet; context: Context } {
  const metro = {} as { define: DefineModule; require: RequireWorklet };
  const context = createContext({
    setTimeout,
    clearTimeout,
    setImmediate,
    queueMicrotask,
    // Metro's runtime assigns __d and __r. The bundle calls __d for each module and __r for each entry point.
    set __d(define: DefineModule) {
      metro.define = define;
    },
    get __d(): DefineModule {
      return (factory, moduleId, dependencies) =>
        metro.define(moduleId === LIBRARY_MODULE_ID ? defineLibraryStub : factory, moduleId, dependencies);
    },
    set __r(require: RequireWorklet) {
      metro.require = require;
    },
    get __r(): () => void {
      return () => {};
    },
  });
  runInContext(bundle.code, context);
  return { worklet: metro.require(findWorkletModuleId(bundle)).default(LIBRARY_STUB), context };
}

export function parseInBundle(bundle: Bundle, bytes: Uint8Array): Promise<ParseResult> {
  const { worklet, context } = loadWorklet(bundle);
  const ContextUint8Array: Uint8ArrayConstructor = runInContext('Uint8Array', context);
  return new Promise((resolve, reject) => {
    worklet({
      bytes: new ContextUint8Array(bytes),
      cancelFlag: { getBlocking: () => false } as ParseJob['cancelFlag'],
      onMessage(message) {
        if (message.type === 'result') resolve(JSON.parse(message.resultJson));
        if (message.type === 'error') reject(new Error(`code=${message.code}: ${message.description}`));
      },
    });
  });
}
