import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isRetained } from '../../db/conditions.js';
import { rollCalls } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import type { Principal } from '../auth/authSessions.js';
import { isCompanyRecord } from '../rollCalls/officerRollCallQueries.js';

/** A driver reads their own retained photos; an officer reads those of the company's records. */
export async function readPhoto(
  { database, clock, mediaStorage }: AppContext,
  principal: Principal,
  photoKey: string,
): Promise<Uint8Array> {
  const isAccessible =
    principal.role === 'driver'
      ? and(
          eq(rollCalls.driverId, principal.accountId),
          isRetained(rollCalls.expiresAt, clock.now()),
        )
      : isCompanyRecord(principal.companyId);
  const rowCount = await database.$count(
    rollCalls,
    and(eq(rollCalls.photoKey, photoKey), isAccessible),
  );
  if (rowCount === 0)
    throw new AppError(
      'not_found',
      `No accessible roll call has photoKey=${photoKey}`,
    );

  try {
    return await mediaStorage.readPhoto(photoKey);
  } catch (error) {
    throw new AppError(
      'storage_unavailable',
      `Cannot read photoKey=${photoKey}`,
      { cause: error },
    );
  }
}
