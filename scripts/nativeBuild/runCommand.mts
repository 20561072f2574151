import { spawnSync } from 'node:child_process';
import path from 'node:path';

export type PlatformName = 'android' | 'ios';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns stdout. Throws with stdout and stderr if the exit status is not 0. */
export function runCommand(
  executable: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  const { error, status, stdout, stderr } = spawnSync(
    executable,
    commandArguments,
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  if (error) throw error;
  if (status !== 0) {
    const commandLine = [executable, ...commandArguments].join(' ');
    throw new Error(
      `${commandLine} exited with status=${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(commandArguments: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...commandArguments,
  ]);
}
