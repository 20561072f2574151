import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { RegisterCleanup } from '../processes/childProcess.js';

const assignedPorts = new Set<number>();

/** Never returns a port twice, because its service may not have bound it yet. */
export async function findAvailablePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  if (assignedPorts.has(port)) return findAvailablePort();
  assignedPorts.add(port);
  return port;
}

/** By default, the directory is removed after the test file. */
export async function createTemporaryDirectory(
  registerCleanup: RegisterCleanup = afterAll,
) {
  const directory = await mkdtemp(join(tmpdir(), 'shirafu-service-'));
  registerCleanup(() => rm(directory, { recursive: true }));
  return directory;
}
