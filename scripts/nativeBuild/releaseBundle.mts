import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  PROJECT_DIRECTORY,
  runCommand,
  runReactNativeCli,
} from './runCommand.mts';
import type { PlatformName } from './runCommand.mts';

interface ReleaseBundle {
  /** Relative to PROJECT_DIRECTORY. */
  modulePaths: string[];
  bytecodeBytes: number;
}

const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const FORBIDDEN_MODULE_PATTERNS = [
  /^(dev|e2e|scripts|server|src\/testing)\//,
  /node_modules\/(react-native-web|react-dom)\//,
  /^package\.json$/,
];

/** Uses the Metro and hermesc options of the Gradle and Xcode release builds. */
export function buildReleaseBundle(
  platform: PlatformName,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    modulePaths: sourceMap.sources.map(sourcePath =>
      path.relative(PROJECT_DIRECTORY, sourcePath),
    ),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

export function checkBundleContents(
  platform: PlatformName,
  modulePaths: string[],
): void {
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development modules:\n${forbiddenPaths.join('\n')}`,
    );
  }
}
