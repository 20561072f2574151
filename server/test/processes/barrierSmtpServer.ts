import { afterAll } from 'vitest';
import { startSmtpServer } from '../smtpServer.js';

/**
 * Accepts no mail until processCount connections are open. A server process sends one outbox mail
 * at a time, so a delivery shows that every process runs the job.
 */
export function startBarrierSmtpServer(processCount: number) {
  const heldConnections: (() => void)[] = [];
  let connectionCount = 0;

  return startSmtpServer(
    {
      onConnect(_session, acceptConnection) {
        heldConnections.push(acceptConnection);
        connectionCount += 1;
        if (connectionCount < processCount) return;
        for (const acceptHeldConnection of heldConnections.splice(0))
          acceptHeldConnection();
      },
    },
    afterAll,
  );
}
