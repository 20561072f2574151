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

export function changeDriverEmail(
  database: Database,
  key: AccountKey,
  newEmail: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const conflictCount = await transaction.$count(
      drivers,
      matchesKey(drivers, { ...key, email: newEmail }),
    );
    if (conflictCount > 0)
      throw new Error(`A driver with email=${newEmail} already exists.`);
    const driverId = await updateAccount(transaction, drivers, key, {
      email: newEmail,
    });
    await revokeCredentials(transaction, [driverId]);
  });
}

/** Covers both accounts of a person who is a driver and an officer. Returns the session count. */
export function revokeSessionsByEmail(
  database: Database,
  key: AccountKey,
): Promise<number> {
  return runTransaction(database, async transaction => {
    const accounts = await transaction
      .select({ id: drivers.id })
      .from(drivers)
      .where(matchesKey(drivers, key))
      .unionAll(
        transaction
          .select({ id: officers.id })
          .from(officers)
          .where(matchesKey(officers, key)),
      );
    if (accounts.length === 0)
      throw new Error(
        `None of the company's drivers or officers has email=${key.email}.`,
      );
    return revokeCredentials(
      transaction,
      accounts.map(account => account.id),
    );
  });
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
  const revokedSessions = await database
    .delete(authSessions)
    .where(
      or(
        inArray(authSessions.driverId, accountIds),
        inArray(authSessions.officerId, accountIds),
      ),
    )
    .returning({ id: authSessions.id });
  return revokedSessions.length;
}

function matchesKey(
  table: AccountTable,
  { companyId, email }: AccountKey,
): SQL | undefined {
  return and(eq(table.companyId, companyId), eq(table.email, email));
}
