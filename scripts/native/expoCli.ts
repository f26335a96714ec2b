import { spawnSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../build/workletSources';

export type NativePlatform = 'android' | 'ios';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Runs an executable of the expo package offline and returns its standard output. */
export function runExpoTool(toolName: 'cli' | 'autolinking', args: string[], workDirectory: string): string {
  const toolPath = require.resolve(`expo/bin/${toolName}`);
  const { status, stdout, stderr } = spawnSync(process.execPath, [toolPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    // Metro keeps its cache in TMPDIR, so a new TMPDIR gives a cold build and leaves the usual cache intact.
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: workDirectory },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`expo ${toolName} ${args.join(' ')} exited with status=${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Runs prebuild on a copy of the configuration, and returns the generated project's directory. */
export function generateNativeProject(platform: NativePlatform, workDirectory: string): string {
  const copyDirectory = path.join(workDirectory, `prebuild-${platform}`);
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(copyDirectory, 'node_modules'), 'junction');
  runExpoTool('cli', ['prebuild', copyDirectory, '--no-install', '--platform', platform], workDirectory);
  return path.join(copyDirectory, platform);
}
