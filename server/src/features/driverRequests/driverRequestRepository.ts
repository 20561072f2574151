import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database.js';
import { driverRequests } from '../../db/schema.js';
import { getFoundRow } from '../../http/appError.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import type { DriverRequest } from './driverRequestSchemas.js';

/** Selects exactly the fields of a DriverRequest. */
export const requestColumns = {
  id: driverRequests.id,
  driverId: driverRequests.driverId,
  tripId: driverRequests.tripId,
  type: driverRequests.type,
  kind: driverRequests.kind,
  requestedTime: driverRequests.requestedTime,
  previousTime: driverRequests.previousTime,
  reason: driverRequests.reason,
  status: driverRequests.status,
  response: driverRequests.response,
  respondedBy: driverRequests.respondedBy,
  respondedAt: driverRequests.respondedAt,
  createdAt: driverRequests.createdAt,
  completedAt: driverRequests.completedAt,
};

export function selectRequestRows(
  { database, driver }: DriverTransaction,
  requestId: string,
): Promise<DriverRequest[]> {
  return database
    .select(requestColumns)
    .from(driverRequests)
    .where(
      and(
        eq(driverRequests.id, requestId),
        eq(driverRequests.driverId, driver.id),
      ),
    );
}

export async function getRequestRow(
  transaction: DriverTransaction,
  requestId: string,
): Promise<DriverRequest> {
  return getFoundRow(
    await selectRequestRows(transaction, requestId),
    `requestId=${requestId}`,
  );
}

/** Updates the row only if it still has the status of request. */
export async function updateRequest(
  transaction: DriverTransaction,
  request: Pick<DriverRequest, 'id' | 'status'>,
  values: Partial<DriverRequest>,
): Promise<DriverRequest> {
  transaction.recordChange('driverRequest', request.id);
  return getOnlyRow(
    await transaction.database
      .update(driverRequests)
      .set(values)
      .where(
        and(
          eq(driverRequests.id, request.id),
          eq(driverRequests.status, request.status),
        ),
      )
      .returning(requestColumns),
  );
}
