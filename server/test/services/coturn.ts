import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll } from 'vitest';
import { startProcess } from '../processes/childProcess.js';
import {
  createTemporaryDirectory,
  findAvailablePort,
} from './serviceResources.js';

/** Starts coturn on loopback for the test file, and returns the server's variables for it. */
export async function startCoturn() {
  const directory = await createTemporaryDirectory();
  const port = await findAvailablePort();
  const secret = randomUUID();
  const { waitUntilReady } = await startProcess(
    'turnserver',
    [
      '-n',
      '--listening-ip=127.0.0.1',
      `--listening-port=${port}`,
      '--relay-ip=127.0.0.1',
      '--allow-loopback-peers',
      '--realm=localhost',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--no-tcp-relay',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${directory}/pid`,
      `--userdb=${directory}/users`,
    ],
    { cwd: directory },
    afterAll,
  );
  await waitUntilReady(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  });
  return { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret };
}
