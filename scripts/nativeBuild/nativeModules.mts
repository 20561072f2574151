import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  PROJECT_DIRECTORY,
  runCommand,
  runReactNativeCli,
} from './runCommand.mts';
import type { PlatformName } from './runCommand.mts';

interface AutolinkingConfig {
  reactNativePath: string;
  dependencies: Record<
    string,
    { root: string; platforms: Record<PlatformName, object | null> }
  >;
}

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function listPackageDirectories(modulePaths: string[]): string[] {
  const relativeDirectories = modulePaths.flatMap(
    modulePath => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
  return [...new Set(relativeDirectories)].map(relativeDirectory =>
    path.join(PROJECT_DIRECTORY, relativeDirectory),
  );
}

function hasNativeCode(packageDirectory: string): boolean {
  return readdirSync(packageDirectory).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

/** Throws if a bundled package has native code that is not linked, such as a transitive dependency. */
export function checkAutolinking(
  platform: PlatformName,
  modulePaths: string[],
): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const linkedDirectories = new Set([
    config.reactNativePath,
    ...Object.values(config.dependencies)
      .filter(dependency => dependency.platforms[platform])
      .map(dependency => dependency.root),
  ]);
  const unlinkedDirectories = listPackageDirectories(modulePaths)
    .filter(hasNativeCode)
    .filter(packageDirectory => !linkedDirectories.has(packageDirectory));
  if (unlinkedDirectories.length > 0) {
    throw new Error(
      `Native packages in the ${platform} bundle are not autolinked:\n${unlinkedDirectories.join('\n')}`,
    );
  }
}

export function runCodegen(
  platform: PlatformName,
  outputDirectory: string,
): void {
  runCommand(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      `--path=${PROJECT_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Without this flag, React Native's own artifacts are written to node_modules.
      '--forceOutputPath',
    ],
    // Codegen does not delete its temporary directories.
    { TMPDIR: outputDirectory },
  );
}
