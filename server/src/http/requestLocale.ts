import type { Request } from 'express';
import type { Locale } from '../locale.js';

export function getRequestLocale(request: Request): Locale {
  return request.acceptsLanguages('en', 'ja') === 'ja' ? 'ja' : 'en';
}
