import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import type { RegisterCleanup } from './processes/childProcess.js';

/** Starts an SMTP server on loopback, by default for the current test. */
export async function startSmtpServer(
  options: SMTPServerOptions = {},
  registerCleanup: RegisterCleanup = onTestFinished,
) {
  const mails: (ParsedMail & { recipients: string[] })[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    lenientAddressParsing: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        mails.push({
          ...mail,
          recipients: session.envelope.rcptTo.map(
            recipient => recipient.address,
          ),
        });
        callback();
      }, callback);
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(
    () => new Promise<void>(resolve => smtpServer.close(resolve)),
  );
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
  };
}
