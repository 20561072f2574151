import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from '../waitUntil.js';

/** Vitest's onTestFinished, or afterAll for a process that a whole file shares. */
export type RegisterCleanup = (cleanUp: () => Promise<void>) => void;

/** Rejects if the command is not on PATH. */
export async function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptionsWithoutStdio,
  registerCleanup: RegisterCleanup,
) {
  const child = spawn(command, commandArguments, options);
  await once(child, 'spawn');
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  /** Resolves to the exit code. */
  async function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  /** Retries checkReadiness until it stops throwing. A failure includes the process's output. */
  async function waitUntilReady<Result>(
    checkReadiness: (output: string) => Result | Promise<Result>,
  ) {
    const exit = closed.then(() =>
      Promise.reject(new Error(`Exited with exitCode=${child.exitCode}`)),
    );
    try {
      return await Promise.race([
        waitUntil(() => checkReadiness(output)),
        exit,
      ]);
    } catch (error) {
      throw new Error(`command=${command} did not start:\n${output}`, {
        cause: error,
      });
    }
  }

  registerCleanup(async () => {
    await stopProcess('SIGKILL');
  });
  return { pid: child.pid, stopProcess, waitUntilReady };
}
