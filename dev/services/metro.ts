import { spawn } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

/** Runs Metro on loopback until this process exits. */
export function startMetro(port: number): void {
  const metroProcess = spawn(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native'),
    ['start', '--host=127.0.0.1', `--port=${port}`, '--no-interactive'],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  metroProcess.on('exit', exitCode => {
    if (exitCode) {
      console.error(
        `Metro stopped with exit code ${exitCode}. Run \`npm start\` to see its output.`,
      );
    }
  });
  process.on('exit', () => metroProcess.kill());
}
