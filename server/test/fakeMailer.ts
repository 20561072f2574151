import { AppError } from '../src/http/appError.js';
import type { Mail, Mailer } from '../src/mail/mailer.js';

export function parseSignInCode(mailText: string | undefined) {
  const signInCode = mailText?.match(/\b\d{6}\b/)?.[0];
  if (!signInCode) throw new Error(`No sign-in code in mailText=${mailText}`);
  return signInCode;
}

export class FakeMailer implements Mailer {
  isAvailable = true;
  private readonly sentMails: Mail[] = [];

  sendMail(mail: Mail) {
    if (!this.isAvailable) {
      return Promise.reject(
        new AppError('mail_unavailable', 'FakeMailer has isAvailable=false'),
      );
    }
    this.sentMails.push(mail);
    return Promise.resolve();
  }

  listMails(recipient: string) {
    return this.sentMails.filter(mail => mail.to === recipient);
  }

  getSignInCode(recipient: string) {
    return parseSignInCode(this.listMails(recipient).at(-1)?.text);
  }
}
