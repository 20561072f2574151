import type { z } from 'zod';
import { LIMITS } from '../limits.js';
import type { LocalizedText } from '../locale.js';

export const FIELD_MESSAGES = {
  required: { en: 'This is required.', ja: '入力してください。' },
  invalid: { en: 'This value is not valid.', ja: '値が正しくありません。' },
  unsupportedCharacter: {
    en: 'This contains a character that cannot be saved.',
    ja: '使用できない文字が含まれています。',
  },
  companyCodeFormat: {
    en: `Enter ${LIMITS.companyCodeMinLength} to ${LIMITS.companyCodeMaxLength} letters and numbers.`,
    ja: `英数字${LIMITS.companyCodeMinLength}〜${LIMITS.companyCodeMaxLength}文字で入力してください。`,
  },
  emailFormat: {
    en: 'Enter a valid e-mail address.',
    ja: 'メールアドレスを正しく入力してください。',
  },
  signInCodeFormat: {
    en: `Enter the ${LIMITS.signInCodeLength}-digit code.`,
    ja: `${LIMITS.signInCodeLength}桁の確認コードを入力してください。`,
  },
  instantFormat: {
    en: 'Enter a date and time with its time zone, such as 2027-04-01T08:30:00+09:00.',
    ja: '日時は 2027-04-01T08:30:00+09:00 の形式で指定してください。',
  },
  dateFormat: {
    en: 'Enter a date such as 2027-04-01.',
    ja: '日付は 2027-04-01 の形式で指定してください。',
  },
  dateRangeReversed: {
    en: 'The end date must not be before the start date.',
    ja: '終了日は開始日以降にしてください。',
  },
  readingPrecision: {
    en: 'Enter the reading with two decimals, rounded up.',
    ja: '測定値は切り上げて小数第2位まで入力してください。',
  },
  odometerPrecision: {
    en: 'Enter at most one decimal.',
    ja: '小数第1位までで入力してください。',
  },
  vehicleUnavailable: {
    en: 'This vehicle is not available. Choose another.',
    ja: 'この車両は使用できません。ほかの車両を選んでください。',
  },
  timeNotInFuture: {
    en: 'Choose a time later than now.',
    ja: '現在より後の日時を選んでください。',
  },
  timeInFuture: {
    en: 'This time cannot be in the future.',
    ja: '未来の日時は指定できません。',
  },
  timeTooFarAhead: {
    en: `Choose a time within the next ${LIMITS.outOfHoursMaxDaysAhead} days.`,
    ja: `${LIMITS.outOfHoursMaxDaysAhead}日以内の日時を選んでください。`,
  },
  expectedReturnNotAfterDeparture: {
    en: 'Expected return must be later than departure.',
    ja: '帰着予定は出発時刻より後にしてください。',
  },
  returnBeforeDeparture: {
    en: 'The return cannot be before the departure. An officer can correct a wrong departure time.',
    ja: '帰着時刻は出発時刻以降にしてください。出発時刻の誤りは点呼担当者が修正できます。',
  },
  tripNotReturned: {
    en: 'This can be corrected only after the trip has ended.',
    ja: 'この項目は運行の終了後に修正できます。',
  },
  correctionEmpty: {
    en: 'Enter at least one value to correct.',
    ja: '修正する項目を1つ以上指定してください。',
  },
} as const satisfies Record<string, LocalizedText>;

type FieldMessageKey = keyof typeof FIELD_MESSAGES;

const messagesByKey = new Map<string, LocalizedText>(
  Object.entries(FIELD_MESSAGES),
);

/** Options for a zod check, which select the text of its failure. */
export function withMessage(key: FieldMessageKey): {
  error: string;
  abort: true;
} {
  return { error: key, abort: true };
}

export function formatEndOdometerMessage(
  startOdometerKm: number,
): LocalizedText {
  const minimum = startOdometerKm.toLocaleString('en');
  return {
    en: `Enter ${minimum} km or more. An officer can correct a mistyped start odometer.`,
    ja: `${minimum} km以上で入力してください。出発時メーターの誤りは点呼担当者が修正できます。`,
  };
}

export function formatIssue(issue: z.core.$ZodIssue): LocalizedText {
  const selectedMessage = messagesByKey.get(issue.message);
  if (selectedMessage) return selectedMessage;
  if (issue.code === 'too_big') return formatMaximum(issue);
  if (issue.code === 'too_small') {
    return {
      en: `Enter ${issue.minimum} or more.`,
      ja: `${issue.minimum}以上で入力してください。`,
    };
  }
  if (issue.code === 'invalid_value') {
    const values = issue.values.join(', ');
    return {
      en: `Choose one of: ${values}.`,
      ja: `${values} のいずれかを指定してください。`,
    };
  }
  return FIELD_MESSAGES.invalid;
}

function formatMaximum(issue: z.core.$ZodIssueTooBig): LocalizedText {
  const maximum = issue.maximum.toLocaleString('en');
  switch (issue.origin) {
    case 'string':
      return {
        en: `Use at most ${maximum} characters.`,
        ja: `${maximum}文字以内で入力してください。`,
      };
    case 'array':
      return {
        en: `Add at most ${maximum}.`,
        ja: `${maximum}件以内にしてください。`,
      };
    default:
      return {
        en: `Enter ${maximum} or less.`,
        ja: `${maximum}以下で入力してください。`,
      };
  }
}
