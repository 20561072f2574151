import { LIMITS } from '../../limits.js';
import type { Locale } from '../../locale.js';
import type { Mail } from '../../mail/mailer.js';

/** The mail has no link, because Japanese carriers' filters drop mail that contains one. */
export function createSignInCodeMail(
  recipient: string,
  signInCode: string,
  locale: Locale,
): Mail {
  const contents = {
    ja: {
      subject: '【シラフ】確認コードのお知らせ',
      lines: [
        `確認コード: ${signInCode}`,
        `${LIMITS.signInCodeLifetimeMinutes}分以内にシラフのログイン画面で入力してください。このコードは誰にも教えないでください。`,
        'お心当たりがない場合は、このメールを破棄してください。',
      ],
    },
    en: {
      subject: 'Your Shirafu sign-in code',
      lines: [
        `Your code is ${signInCode}`,
        `Enter it on the Shirafu sign-in screen within ${LIMITS.signInCodeLifetimeMinutes} minutes. Do not share it with anyone.`,
        'If you did not request this code, ignore this e-mail.',
      ],
    },
  };
  const { subject, lines } = contents[locale];
  return { to: recipient, subject, text: lines.join('\n\n') };
}
