import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import {
  isRetained,
  isWithinBounds,
  matchesFilter,
} from '../../db/conditions.js';
import { driverRequests, drivers } from '../../db/schema.js';
import {
  createPage,
  getPageBounds,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import type { Principal } from '../auth/authSessions.js';
import { applyDeadlines } from '../deadlines/deadlines.js';
import { requestColumns } from './driverRequestRepository.js';
import type {
  DriverRequest,
  OfficerDriverRequest,
  RequestFilter,
} from './driverRequestSchemas.js';

export async function listRequests(
  context: AppContext,
  driver: Principal,
  query: PageQuery,
): Promise<Page<DriverRequest>> {
  await applyDeadlines(context, { driverId: driver.accountId });
  const bounds = getPageBounds(query, driver.timeZone);
  const rows = await context.database
    .select(requestColumns)
    .from(driverRequests)
    .where(
      and(
        eq(driverRequests.driverId, driver.accountId),
        isWithinBounds(driverRequests.createdAt, driverRequests.id, bounds),
        isRetained(driverRequests.expiresAt, context.clock.now()),
      ),
    )
    .orderBy(desc(driverRequests.createdAt), desc(driverRequests.id))
    .limit(bounds.rowLimit);
  return createPage(rows, query.limit, request => request.createdAt);
}

export async function listCompanyRequests(
  context: AppContext,
  officer: Principal,
  filter: RequestFilter,
): Promise<Page<OfficerDriverRequest>> {
  await applyDeadlines(context, { companyId: officer.companyId });
  const bounds = getPageBounds(filter, officer.timeZone);
  const rows = await context.database
    .select({ ...requestColumns, driverName: drivers.displayName })
    .from(driverRequests)
    .innerJoin(drivers, eq(drivers.id, driverRequests.driverId))
    .where(
      and(
        eq(driverRequests.companyId, officer.companyId),
        isWithinBounds(driverRequests.createdAt, driverRequests.id, bounds),
        matchesFilter(driverRequests.driverId, filter.driverId),
        matchesFilter(driverRequests.status, filter.status),
      ),
    )
    .orderBy(desc(driverRequests.createdAt), desc(driverRequests.id))
    .limit(bounds.rowLimit);
  return createPage(rows, filter.limit, request => request.createdAt);
}
