import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { memoize } from '@/services/import/memoize';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const DEFAULT_MAX_HEAP_MEGABYTES = 3072;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

export interface HermesRun<Result> {
  result: Result;
  /** Peak resident set size of the Hermes process. */
  peakMemoryBytes: number;
}

function runHermes(args: string[]): Promise<{ stdout: string; stderr: string }> {
  const binaryPath = BINARY_PATHS[process.platform];
  if (!binaryPath || (process.platform === 'linux' && process.arch !== 'x64')) {
    throw new Error(`hermes-engine-cli has no binary for platform=${process.platform}, arch=${process.arch}`);
  }
  // On Linux a child inherits its parent's resident size as its own peak, so a small shell starts Hermes.
  const launcher = process.platform === 'linux' ? ['sh', '-c', '"$@"; exit $?', 'sh'] : [];
  const [command, ...commandArgs] = [
    ...launcher,
    require.resolve(`hermes-engine-cli/${binaryPath}`),
    ...args,
  ];
  return promisify(execFile)(command, commandArgs, { maxBuffer: MAX_OUTPUT_BYTES });
}

/** Bundles a module with the package variants and the Babel preset that a phone build uses. */
const bundleModule = memoize(async (entryPath: string): Promise<string> => {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    platform: 'browser',
    format: 'iife',
    globalName: 'entryModule',
    target: 'es2020',
  });
  const transformed = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    presets: [[require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false, dev: false }]],
  });
  if (!transformed?.code) throw new Error(`Babel produced no code for entryPath=${entryPath}`);
  return transformed.code;
});

/**
 * The Hermes shell has the ECMAScript built-ins, setTimeout, clearTimeout and setImmediate. With `global`
 * that is a subset of what react-native-worklets installs, so code that runs here runs in the worker.
 * The shell cannot read files, so input is embedded as a string.
 */
function createProgram(bundle: string, input: Uint8Array): string {
  return `
    globalThis.global = globalThis;
    ${bundle}
    (function (text) {
      var input = new Uint8Array(text.length);
      for (var index = 0; index < text.length; index++) input[index] = text.charCodeAt(index);
      entryModule.run(input).then(
        function (result) { print(JSON.stringify({ result: result })); },
        function (error) { print(JSON.stringify({ error: String(error && error.stack || error) })); }
      );
    })(${JSON.stringify(Buffer.from(input).toString('latin1'))});`;
}

/**
 * Calls `run(input)` of the module at entryPath in a new Hermes process, from optimized bytecode as in a
 * release build. run returns a promise of a JSON value.
 */
export async function runOnHermes<Result>(
  entryPath: string,
  input: Uint8Array,
  maxHeapMegabytes = DEFAULT_MAX_HEAP_MEGABYTES,
): Promise<HermesRun<Result>> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'quizleaf-hermes-'));
  const sourcePath = path.join(directory, 'program.js');
  const bytecodePath = path.join(directory, 'program.hbc');
  try {
    await writeFile(sourcePath, createProgram(await bundleModule(entryPath), input));
    await runHermes(['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, sourcePath]);
    const { stdout, stderr } = await runHermes([
      `-gc-max-heap=${maxHeapMegabytes}M`,
      '-gc-print-stats',
      bytecodePath,
    ]);

    // The shell exits with status 0 when a promise never settles.
    if (stdout === '') throw new Error(`run did not settle in entryPath=${entryPath}`);
    const output: { result: Result } | { error: string } = JSON.parse(stdout);
    if ('error' in output) throw new Error(`run rejected in entryPath=${entryPath}: ${output.error}`);
    return { result: output.result, peakMemoryBytes: Number(/"Peak RSS": (\d+)/.exec(stderr)?.[1]) };
  } finally {
    await rm(directory, { recursive: true });
  }
}
