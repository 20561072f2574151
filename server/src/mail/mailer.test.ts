import { expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer.js';
import { createSmtpMailer } from './mailer.js';

const mail = {
  to: 'taro@example.com',
  subject: '確認コード',
  text: '<b>𠮷田</b>\n',
};

function sendMail(smtpUrl: string, overrides = {}) {
  return createSmtpMailer({
    smtpUrl,
    mailFrom: 'no-reply@example.com',
  }).sendMail({ ...mail, ...overrides });
}

it('delivers plain text', async () => {
  const { smtpUrl, mails } = await startSmtpServer();

  await sendMail(smtpUrl);

  expect(mails).toMatchObject([
    {
      recipients: [mail.to],
      subject: mail.subject,
      text: mail.text,
      html: false,
    },
  ]);
});

it.each(['taro..y', 'taro.'])(
  'delivers to the carrier address %s@example.com',
  async localPart => {
    const { smtpUrl, mails } = await startSmtpServer();

    await sendMail(smtpUrl, { to: `${localPart}@example.com` });

    expect(mails).toMatchObject([
      { recipients: [`"${localPart}"@example.com`] },
    ]);
  },
);

it('reports a refused connection', async () => {
  const { smtpUrl } = await startSmtpServer({
    onConnect: (_session, callback) => callback(new Error('Unavailable')),
  });

  await expect(sendMail(smtpUrl)).rejects.toMatchObject({
    code: 'mail_unavailable',
  });
});

it('reports a refused recipient without its address', async () => {
  const { smtpUrl } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) =>
      callback(new Error(`Unknown ${address}`)),
  });

  await expect(sendMail(smtpUrl)).rejects.toThrow(
    /^SMTP delivery failed: code=EENVELOPE, responseCode=550$/,
  );
});
