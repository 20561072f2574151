import { LIMITS } from './models';
import { normalizeWidth } from './text';

/** Allows consecutive and trailing dots in the local part, which Japanese carriers issued. */
const EMAIL_PATTERN =
  /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeCompanyCode(text: string): string {
  return normalizeWidth(text).toUpperCase();
}

export function isValidCompanyCode(text: string): boolean {
  const companyCode = normalizeCompanyCode(text);
  return (
    /^[A-Z0-9]+$/.test(companyCode) &&
    companyCode.length >= LIMITS.companyCodeMinLength &&
    companyCode.length <= LIMITS.companyCodeMaxLength
  );
}

export function normalizeEmail(text: string): string {
  return normalizeWidth(text).toLowerCase();
}

export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text);
  return email.length <= LIMITS.emailMaxLength && EMAIL_PATTERN.test(email);
}

/** Returns a string, because a sign-in code can start with 0. */
export function normalizeSignInCode(text: string): string {
  return normalizeWidth(text)
    .replace(/\D/g, '')
    .slice(0, LIMITS.signInCodeLength);
}
