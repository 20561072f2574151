import { z } from 'zod';
import { FIELD_MESSAGES, withMessage } from '../http/fieldMessages.js';

const NAME_MAX_LENGTH = 100;
const RETENTION_MIN_DAYS = 365;
const RETENTION_MAX_DAYS = 3660;

/** Punctuation alone, a ditto mark, or a spreadsheet error such as #N/A. */
const PLACEHOLDER_PATTERN =
  /^(?:[\p{P}\p{S}\sー]+|同上|なし|#(?:N\/A|[A-Z/0]+!))$/u;

const englishMessagesByKey = new Map(
  Object.entries(FIELD_MESSAGES).map(([key, text]) => [key, text.en]),
);

/** The name of a company, person or vehicle. It is trimmed and otherwise stored as typed. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, withMessage('required'))
  .max(NAME_MAX_LENGTH, `Use at most ${NAME_MAX_LENGTH} characters.`)
  .regex(/^\P{Cc}*$/u, 'Remove the line break, tab or other control character.')
  // Excel writes "?" for a character that Shift_JIS lacks, such as 𠮷.
  .regex(/^[^?\uFFFD]*$/, {
    error:
      'A character was lost in encoding. Retype it, and save a file as CSV UTF-8.',
    abort: true,
  })
  .refine(
    name => !PLACEHOLDER_PATTERN.test(name),
    'Enter the value itself, not a placeholder or a formula error.',
  );

export const timeZoneSchema = z.string().transform((value, context) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: value }).resolvedOptions()
      .timeZone;
  } catch {
    context.addIssue('Enter an IANA time zone such as Asia/Tokyo.');
    return z.NEVER;
  }
});

export const retentionDaysSchema = z.coerce
  .number(
    `Enter a whole number from ${RETENTION_MIN_DAYS} to ${RETENTION_MAX_DAYS}.`,
  )
  .int()
  .min(RETENTION_MIN_DAYS)
  .max(RETENTION_MAX_DAYS);

/** The schemas shared with the API report a message key instead of a sentence. */
export function formatSchemaIssue({ message }: z.core.$ZodIssue): string {
  return englishMessagesByKey.get(message) ?? message;
}
