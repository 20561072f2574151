import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import serverPackage from '../../server/package.json' with { type: 'json' };
import { SERVER_DIRECTORY } from '../paths';
import { SetupError } from './SetupError';

/** A browser may resolve localhost to either address. */
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

export function assertServerPackagesInstalled(): void {
  const packageNames = Object.keys({
    ...serverPackage.dependencies,
    ...serverPackage.devDependencies,
  });
  if (
    !packageNames.every(name =>
      existsSync(path.join(SERVER_DIRECTORY, 'node_modules', name)),
    )
  ) {
    throw new SetupError(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
}

async function isPortInUse(port: number, host: string): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
}

export async function assertPortsAvailable(
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    for (const host of LOOPBACK_ADDRESSES) {
      if (await isPortInUse(port, host)) {
        throw new SetupError(
          `Port ${port} (${serviceName}) is in use. Stop the process that \`lsof -i :${port}\` lists.`,
        );
      }
    }
  }
}
