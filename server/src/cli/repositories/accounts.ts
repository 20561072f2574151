import { and, eq, getTableName, inArray, or, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/database.js';
import {
  authSessions,
  drivers,
  officers,
  signInCodes,
} from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';

type AccountTable = typeof drivers | typeof officers;

interface AccountKey {
  companyId: string;
  email: string;
}

/** Returns the account's ID. */
export function deactivateAccount(
  database: Database,
  table: AccountTable,
  key: AccountKey,
): Promise<string> {
  return runTransaction(database, async transaction => {
    const accountId = await updateAccount(transaction, table, key, {
      active: false,
    });
    await revokeCredentials(transaction, [accountId]);
    return accountId;
  });
}

export async function reactivateAccount(
  database: Database,
  table: AccountTable,
  key: AccountKey,
): Promise<void> {
  await updateAccount(database, table, key, { active: true });
}

/** Moves the driver's officer account too, because the shared address identifies them as one person. */
export function changeDriverEmail(
  database: Database,
  key: AccountKey,
  newEmail: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await changeAccountEmail(transaction, drivers, key, newEmail);
    if (await lockAccount(transaction, officers, key))
      await changeAccountEmail(transaction, officers, key, newEmail);
  });
}

/** Covers both accounts of a person who is a driver and an officer. Returns the revoked count. */
export function revokeAuthSessionsByEmail(
  database: Database,
  key: AccountKey,
): Promise<number> {
  return runTransaction(database, async transaction => {
    const accountIds = [
      await lockAccount(transaction, drivers, key),
      await lockAccount(transaction, officers, key),
    ].filter(accountId => accountId !== undefined);
    if (accountIds.length === 0)
      throw new Error(
        `None of the company's drivers or officers has email=${key.email}.`,
      );
    return revokeCredentials(transaction, accountIds);
  });
}

/** Returns the account's ID, if it exists. The row lock waits for a sign-in that is in progress. */
async function lockAccount(
  transaction: Queryable,
  table: AccountTable,
  key: AccountKey,
): Promise<string | undefined> {
  const [account] = await transaction
    .select({ id: table.id })
    .from(table)
    .where(matchesKey(table, key))
    .for('no key update');
  return account?.id;
}

async function changeAccountEmail(
  transaction: Queryable,
  table: AccountTable,
  key: AccountKey,
  newEmail: string,
): Promise<void> {
  if (await lockAccount(transaction, table, { ...key, email: newEmail }))
    throw new Error(
      `An account with email=${newEmail} already exists among the company's ${getTableName(table)}.`,
    );
  const accountId = await updateAccount(transaction, table, key, {
    email: newEmail,
  });
  await revokeCredentials(transaction, [accountId]);
}

async function updateAccount(
  database: Queryable,
  table: AccountTable,
  key: AccountKey,
  values: { active: boolean } | { email: string },
): Promise<string> {
  const [account] = await database
    .update(table)
    .set(values)
    .where(matchesKey(table, key))
    .returning({ id: table.id });
  if (!account)
    throw new Error(
      `None of the company's ${getTableName(table)} has email=${key.email}.`,
    );
  return account.id;
}

/** Also deletes unused sign-in codes, which a lost phone's inbox may hold. */
async function revokeCredentials(
  database: Queryable,
  accountIds: string[],
): Promise<number> {
  await database
    .delete(signInCodes)
    .where(inArray(signInCodes.accountId, accountIds));
  const revokedRows = await database
    .delete(authSessions)
    .where(
      or(
        inArray(authSessions.driverId, accountIds),
        inArray(authSessions.officerId, accountIds),
      ),
    )
    .returning({ id: authSessions.id });
  return revokedRows.length;
}

function matchesKey(
  table: AccountTable,
  { companyId, email }: AccountKey,
): SQL | undefined {
  return and(eq(table.companyId, companyId), eq(table.email, email));
}
