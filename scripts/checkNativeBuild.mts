/** Runs the steps of an Android and an iOS release build that need no SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking, runCodegen } from './nativeBuild/nativeModules.mts';
import {
  buildReleaseBundle,
  checkBundleContents,
} from './nativeBuild/releaseBundle.mts';
import type { PlatformName } from './nativeBuild/runCommand.mts';

const ANDROID_BYTECODE_LIMIT_BYTES = 5_500_000;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkPlatform(platform: PlatformName, outputDirectory: string): void {
  const { modulePaths, bytecodeBytes } = buildReleaseBundle(
    platform,
    outputDirectory,
  );
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatMegabytes(bytecodeBytes)} of Hermes bytecode`,
  );
  checkBundleContents(platform, modulePaths);
  checkAutolinking(platform, modulePaths);
  runCodegen(platform, outputDirectory);
  console.log(`${platform}: bundle contents, autolinking and codegen passed`);

  if (platform === 'android' && bytecodeBytes > ANDROID_BYTECODE_LIMIT_BYTES) {
    throw new Error(
      `Android bytecodeBytes=${bytecodeBytes} exceeds the limit of ${ANDROID_BYTECODE_LIMIT_BYTES}`,
    );
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'shirafu-native-'));
try {
  checkPlatform('android', temporaryDirectory);
  checkPlatform('ios', temporaryDirectory);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
