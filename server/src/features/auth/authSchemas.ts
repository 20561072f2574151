import { z } from 'zod';
import { withMessage } from '../../http/fieldMessages.js';
import { LIMITS } from '../../limits.js';

const COMPANY_CODE_PATTERN = new RegExp(
  `^[A-Z0-9]{${LIMITS.companyCodeMinLength},${LIMITS.companyCodeMaxLength}}$`,
);
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`);

/** NFKC converts the full-width characters of a Japanese keyboard to ASCII. */
const asciiInputSchema = z.string().normalize('NFKC').trim();

export const companyCodeSchema = asciiInputSchema
  .toUpperCase()
  .refine(
    code => COMPANY_CODE_PATTERN.test(code),
    withMessage('companyCodeFormat'),
  );

/** Accepts consecutive and trailing dots in the local part, which Japanese carriers have issued. */
export const emailSchema = asciiInputSchema
  .toLowerCase()
  .max(LIMITS.emailMaxLength, { abort: true })
  .refine(
    email => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    withMessage('emailFormat'),
  );

const signInCodeSchema = asciiInputSchema
  .overwrite(code => code.replace(/\s/g, ''))
  .refine(
    code => SIGN_IN_CODE_PATTERN.test(code),
    withMessage('signInCodeFormat'),
  );

export const accountIdentitySchema = z.object({
  companyCode: companyCodeSchema,
  email: emailSchema,
});

export const credentialsSchema = accountIdentitySchema.extend({
  signInCode: signInCodeSchema,
});

export const signInCodeDeliverySchema = z.object({
  resendAfterSeconds: z.int(),
});

export type AccountIdentity = z.output<typeof accountIdentitySchema>;
export type Credentials = z.output<typeof credentialsSchema>;
