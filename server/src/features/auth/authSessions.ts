import { randomBytes } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import {
  definePreparedQuery,
  getOnlyRow,
  type Queryable,
} from '../../db/database.js';
import { authSessions, companies, drivers, officers } from '../../db/schema.js';
import { SERVER_LIMITS } from '../../limits.js';
import { computeSha256 } from '../../sha256.js';
import { addDays } from '../../time.js';

const TOKEN_BYTE_COUNT = 32;

export type Role = 'driver' | 'officer' | 'manager';

/** The authenticated account of a request or socket. */
export interface Principal {
  role: Role;
  /** A driver's ID if role is driver, otherwise an officer's ID. */
  accountId: string;
  displayName: string;
  companyId: string;
  timeZone: string;
  authSessionId: string;
  authSessionExpiresAt: Date;
}

const getPrincipalQuery = definePreparedQuery(database =>
  database
    .select({
      role: sql<Role>`coalesce(${officers.role}::text, 'driver')`,
      accountId: sql<string>`coalesce(${drivers.id}, ${officers.id})`,
      displayName: sql<string>`coalesce(${drivers.displayName}, ${officers.displayName})`,
      companyId: companies.id,
      timeZone: companies.timeZone,
      authSessionId: authSessions.id,
      authSessionExpiresAt: authSessions.expiresAt,
    })
    .from(authSessions)
    .leftJoin(drivers, eq(drivers.id, authSessions.driverId))
    .leftJoin(officers, eq(officers.id, authSessions.officerId))
    .innerJoin(
      companies,
      eq(
        companies.id,
        sql`coalesce(${drivers.companyId}, ${officers.companyId})`,
      ),
    )
    .where(
      and(
        eq(authSessions.tokenHash, sql.placeholder('tokenHash')),
        sql`coalesce(${drivers.active}, ${officers.active})`,
      ),
    )
    .prepare('find_principal'),
);

/** Returns null for an unknown, revoked or expired token, and for a deactivated account. */
export async function findPrincipal(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  token: string,
): Promise<Principal | null> {
  const [principal] = await getPrincipalQuery(database).execute({
    tokenHash: computeSha256(token),
  });
  return principal && principal.authSessionExpiresAt > clock.now()
    ? principal
    : null;
}

export async function createAuthSession(
  database: Queryable,
  account: { driverId: string } | { officerId: string },
  now: Date,
): Promise<{ authSessionId: string; token: string }> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const rows = await database
    .insert(authSessions)
    .values({
      ...account,
      tokenHash: computeSha256(token),
      createdAt: now,
      expiresAt: addDays(now, SERVER_LIMITS.authSessionLifetimeDays),
    })
    .returning({ id: authSessions.id });
  return { authSessionId: getOnlyRow(rows).id, token };
}

export async function revokeAuthSession(
  database: Queryable,
  authSessionId: string,
): Promise<void> {
  await database.delete(authSessions).where(eq(authSessions.id, authSessionId));
}
