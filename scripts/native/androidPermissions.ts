import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpoTool } from './expoCli';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Lists the manifests of React Native and of every autolinked library. Maven dependencies are not covered. */
export function listLibraryManifests(workDirectory: string): string[] {
  const runAutolinking = <Output>(command: string): Output =>
    JSON.parse(runExpoTool('autolinking', [command, '--platform', 'android', '--json'], workDirectory));
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { reactNativePath, dependencies } = runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/**
 * Returns the sorted permissions that remain after Gradle merges manifestPaths, which are in order of
 * rising priority. tools:node="remove" removes a permission of any lower-priority manifest.
 */
export async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
