import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import {
  companyCodeSchema,
  emailSchema,
} from '../../features/auth/authSchemas.js';
import { formatSchemaIssue } from '../valueSchemas.js';

export interface CompanyOptions {
  /** The company's code. */
  company: string;
}

export interface AccountOptions extends CompanyOptions {
  email: string;
}

export function createValueParser<Value>(
  schema: z.ZodType<Value>,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success)
      throw new InvalidArgumentError(
        result.error.issues.map(formatSchemaIssue).join(' '),
      );
    return result.data;
  };
}

/** Creates a command whose action receives CompanyOptions. */
export function createCompanyScopedCommand(name: string): Command {
  return new Command(name).requiredOption(
    '--company <code>',
    'company code',
    createValueParser(companyCodeSchema),
  );
}

/** Creates a command whose action receives AccountOptions. */
export function createAccountScopedCommand(name: string): Command {
  return createCompanyScopedCommand(name).requiredOption(
    '--email <address>',
    'e-mail address of the account',
    createValueParser(emailSchema),
  );
}
