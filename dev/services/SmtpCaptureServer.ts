import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerSession,
} from 'smtp-server';

export interface CapturedEmail {
  id: number;
  recipient: string;
  subject: string;
  text: string;
  signInCode: string | null;
  receivedAt: string;
}

const EMAIL_TIMEOUT_MS = 10_000;

const SMTP_OPTIONS = {
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 100,
  // Accepts older Japanese carrier addresses, such as taro..y@example.com.
  lenientAddressParsing: true,
};

/** An SMTP server on a free loopback port that keeps every message in memory and delivers none. */
export class SmtpCaptureServer {
  private emails: CapturedEmail[] = [];
  private readonly events = new EventEmitter();
  private readonly smtpServer = new SMTPServer({
    ...SMTP_OPTIONS,
    onData: (stream, smtpSession, callback) => {
      this.captureEmail(stream, smtpSession).then(() => callback(), callback);
    },
  });

  /** Resolves to the value for SMTP_URL. */
  async listen(): Promise<string> {
    const server = this.smtpServer.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  /** Returns the messages, newest first. */
  listEmails(): CapturedEmail[] {
    return this.emails;
  }

  clearEmails(): void {
    this.emails = [];
  }

  subscribeToEmails(listener: (email: CapturedEmail) => void): void {
    this.events.on('email', listener);
  }

  /** Runs `requestCode` and resolves to the sign-in code that it causes to be sent to `recipient`. */
  async captureSignInCode(
    recipient: string,
    requestCode: () => Promise<unknown>,
  ): Promise<string> {
    const [[signInCode]] = await Promise.all([
      once(this.events, `signInCode:${recipient}`, {
        signal: AbortSignal.timeout(EMAIL_TIMEOUT_MS),
      }),
      requestCode(),
    ]);
    return String(signInCode);
  }

  private async captureEmail(
    stream: SMTPServerDataStream,
    { envelope }: SMTPServerSession,
  ): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream);
    const signInCode = /\b\d{6}\b/.exec(text)?.[0] ?? null;
    for (const { address: recipient } of envelope.rcptTo) {
      const email = {
        id: this.emails.length,
        recipient,
        subject,
        text,
        signInCode,
        receivedAt: new Date().toISOString(),
      };
      this.emails.unshift(email);
      this.events.emit('email', email);
      if (signInCode) this.events.emit(`signInCode:${recipient}`, signInCode);
    }
  }
}
