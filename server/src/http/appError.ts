import { z } from 'zod';
import type { Locale, LocalizedText } from '../locale.js';
import { ERROR_CATALOG, type ErrorCode } from './errorCatalog.js';

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_CATALOG)),
    message: z
      .string()
      .describe('Text for the user, in the language of Accept-Language.'),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ApiError' });

export type ApiError = z.output<typeof apiErrorSchema>;

export type FieldErrors = Record<string, LocalizedText>;

/** `message` is technical and is logged; users see the catalog's text for `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }

  get status(): number {
    return ERROR_CATALOG[this.code].status;
  }

  toResponseBody(locale: Locale): ApiError {
    return { code: this.code, message: ERROR_CATALOG[this.code][locale] };
  }
}

export class ValidationError extends AppError {
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(
      'validation_failed',
      `Invalid fields: ${Object.keys(fieldErrors).join(', ')}`,
    );
    this.fieldErrors = fieldErrors;
  }

  override toResponseBody(locale: Locale): ApiError {
    const entries = Object.entries(this.fieldErrors).map(
      ([field, text]) => [field, text[locale]] as const,
    );
    return {
      ...super.toResponseBody(locale),
      fieldErrors: Object.fromEntries(entries),
    };
  }
}

export class RateLimitError extends AppError {
  readonly retryAfterSeconds: number;

  constructor(limitName: string, retryAfterSeconds: number) {
    super(
      'rate_limited',
      `Exceeded limit=${limitName}: retryAfterSeconds=${retryAfterSeconds}`,
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }

  override toResponseBody(locale: Locale): ApiError {
    const { retryAfterSeconds } = this;
    const [unit, unitCount] =
      retryAfterSeconds < 60
        ? ['second', retryAfterSeconds]
        : ['minute', Math.ceil(retryAfterSeconds / 60)];
    const duration = unitCount.toLocaleString(locale, {
      style: 'unit',
      unit,
      unitDisplay: 'long',
    });
    const { code, message } = super.toResponseBody(locale);
    const text: LocalizedText = {
      en: `${message} Try again in ${duration}.`,
      ja: `${message}${duration.replace(' ', '')}後にもう一度お試しください。`,
    };
    return { code, message: text[locale], retryAfterSeconds };
  }
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0)
    throw new ValidationError(fieldErrors);
}

/** Returns the result of an owner-scoped lookup. A row of another owner is not_found too. */
export function getFoundRow<Row>(rows: Row[], identifier: string): Row {
  const [row] = rows;
  if (row === undefined)
    throw new AppError('not_found', `No accessible record with ${identifier}`);
  return row;
}
