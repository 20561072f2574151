import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

/**
 * Accepts no mail until processCount connections are open. A server process sends one outbox mail
 * at a time, so a delivery shows that every process runs the job.
 */
export async function startBarrierSmtpServer(processCount: number) {
  const recipients: string[] = [];
  const heldConnections: (() => void)[] = [];
  let connectionCount = 0;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, acceptConnection) {
      heldConnections.push(acceptConnection);
      connectionCount += 1;
      if (connectionCount < processCount) return;
      for (const acceptHeldConnection of heldConnections.splice(0))
        acceptHeldConnection();
    },
    onRcptTo({ address }, _session, acceptRecipient) {
      recipients.push(address);
      acceptRecipient();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  const { port } = listener.address() as AddressInfo;
  return { smtpUrl: `smtp://127.0.0.1:${port}`, recipients };
}
