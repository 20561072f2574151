import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import {
  definePreparedQuery,
  getOnlyRow,
  type Queryable,
} from '../../db/database.js';
import {
  companies,
  drivers,
  type CompanyRow,
  type DriverRow,
  type driverRequests,
  type rollCalls,
  type trips,
} from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { getFoundRow } from '../../http/appError.js';
import type { Change } from '../../realtime/changePublisher.js';
import {
  cancelOverdueRollCall,
  expireOverdueRequests,
} from '../deadlines/overdueRecords.js';

export interface DriverTransaction {
  database: Queryable;
  driver: DriverRow;
  company: CompanyRow;
  /** Read after the lock was acquired. */
  now: Date;
  /** Publishes the change after the commit. */
  recordChange(resource: Change['resource'], id: string): void;
}

const getDriverLockQuery = definePreparedQuery(database =>
  database
    .select({ driver: drivers, company: companies })
    .from(drivers)
    .innerJoin(companies, eq(companies.id, drivers.companyId))
    .where(eq(drivers.id, sql.placeholder('driverId')))
    .for('no key update', { of: drivers })
    .prepare('lock_driver'),
);

/**
 * Runs every write to a driver's roll calls, trips and requests. It locks the driver's row, which
 * serializes phones, officers and jobs across processes, and applies overdue deadlines first.
 */
export async function runDriverTransaction<Result>(
  context: AppContext,
  driverId: string,
  callback: (transaction: DriverTransaction) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  const result = await runTransaction(context.database, async database => {
    const { driver, company } = getOnlyRow(
      await getDriverLockQuery(database).execute({ driverId }),
    );
    const transaction: DriverTransaction = {
      database,
      driver,
      company,
      now: context.clock.now(),
      recordChange: (resource, id) =>
        changes.push({ resource, id, companyId: company.id, driverId }),
    };
    await cancelOverdueRollCall(transaction);
    await expireOverdueRequests(transaction);
    return callback(transaction);
  });

  for (const change of changes) context.publisher.publishChange(change);
  return result;
}

/** Returns the driver whose transaction an officer needs in order to change a record. */
export async function getOwningDriverId(
  database: Queryable,
  table: typeof rollCalls | typeof trips | typeof driverRequests,
  record: { id: string; companyId: string },
): Promise<string> {
  const rows = await database
    .select({ driverId: table.driverId })
    .from(table)
    .where(and(eq(table.id, record.id), eq(table.companyId, record.companyId)));
  return getFoundRow(rows, `id=${record.id}`).driverId;
}
