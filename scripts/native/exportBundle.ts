import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type NativePlatform, runExpoTool } from './expoCli';

export interface BundledSource {
  /** Relative to the project's root, with forward slashes. */
  filePath: string;
  text: string;
}

export interface Bundle {
  code: string;
  sources: BundledSource[];
}

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Exports the release bundle as JavaScript, because the Hermes compiler has no Linux Arm build. */
export function exportBundle(platform: NativePlatform, workDirectory: string): Bundle {
  const outputDirectory = path.join(workDirectory, `export-${platform}`);
  runExpoTool(
    'cli',
    ['export', '--platform', platform, '--no-bytecode', '--source-maps', '--output-dir', outputDirectory],
    workDirectory,
  );
  const readOutput = (filePath: string): string => readFileSync(path.join(outputDirectory, filePath), 'utf8');
  const bundlePath: string = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
  const sourceMap: SourceMap = JSON.parse(readOutput(`${bundlePath}.map`));
  return {
    code: readOutput(bundlePath),
    sources: sourceMap.sources.map((source, index) => ({
      filePath: source.replace(/^\//, ''),
      text: sourceMap.sourcesContent[index],
    })),
  };
}
