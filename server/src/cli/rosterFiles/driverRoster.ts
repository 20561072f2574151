import { z } from 'zod';
import { emailSchema } from '../../features/auth/authSchemas.js';
import { nameSchema } from '../valueSchemas.js';
import {
  parseRoster,
  type RosterEntry,
  type RosterLayout,
} from './rosterEntries.js';

const EMAIL_HEADER_PATTERN =
  /^(?:e?mail(?:address|アドレス)?|(?:e|電子|携帯|会社|社用|連絡先)?メール(?:アドレス)?)$/;

const fullNameLayout: RosterLayout = {
  headerPatterns: {
    name: /^(?:(?:full|driver|display)?name|氏名|姓名|お?名前|(?:運転者|ドライバー)(?:氏?名)?|(?:社員|従業員)氏?名)$/,
    email: EMAIL_HEADER_PATTERN,
  },
  keyColumnName: 'email',
  entrySchema: z
    .object({ name: nameSchema, email: emailSchema })
    .transform(({ name, email }) => ({ key: email, label: name })),
};

/** Personnel systems export the family name and the given name separately. */
const splitNameLayout: RosterLayout = {
  headerPatterns: {
    'family name': /^(?:(?:family|last|sur)name|(?:氏名)?姓|名字|苗字)$/,
    'given name': /^(?:(?:given|first)name|(?:氏名)?名)$/,
    email: EMAIL_HEADER_PATTERN,
  },
  keyColumnName: 'email',
  entrySchema: z
    .object({
      'family name': nameSchema,
      'given name': nameSchema,
      email: emailSchema,
    })
    .transform(values => ({
      key: values.email,
      label: `${values['family name']} ${values['given name']}`,
    })),
};

export function parseDriverRoster(bytes: Uint8Array): RosterEntry[] {
  return parseRoster(
    bytes,
    [fullNameLayout, splitNameLayout],
    'the headers "name" (氏名) and "email" (メールアドレス)',
  );
}
