import { AppError } from '../src/http/appError.js';
import type { Mail, Mailer } from '../src/mail/mailer.js';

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
    const signInCode = this.listMails(recipient)
      .at(-1)
      ?.text.match(/\b\d{6}\b/)?.[0];
    if (!signInCode)
      throw new Error(`No sign-in code was sent to recipient=${recipient}`);
    return signInCode;
  }
}
