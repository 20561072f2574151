import { once } from 'node:events';
import { loadEnvironment, parseConfig } from './config.js';
import { exitWithError } from './exitWithError.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

try {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger });
  const shutdownSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  logger.info({ url: server.url }, 'Server started');

  await shutdownSignal;
  await server.close();
  logger.info('Server stopped');
} catch (error) {
  exitWithError('The server failed', error);
}
