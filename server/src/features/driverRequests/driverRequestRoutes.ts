import { driverRequests } from '../../db/schema.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  getOwningDriverId,
  runDriverTransaction,
} from '../drivers/driverTransaction.js';
import { listCompanyRequests, listRequests } from './driverRequestQueries.js';
import {
  driverRequestSchema,
  newDriverRequestSchema,
  officerDriverRequestSchema,
  requestFilterSchema,
  requestResponseSchema,
} from './driverRequestSchemas.js';
import { respondToRequest, withdrawRequest } from './requestResolution.js';
import { submitRequest } from './requestSubmission.js';

export const driverRequestRoutes = [
  defineRoute(
    {
      operationId: 'listRequests',
      summary: "List the driver's requests, newest first",
      method: 'get',
      path: '/requests',
      access: 'driver',
      input: { query: pageQuerySchema },
      output: createPageSchema(driverRequestSchema),
    },
    ({ context, principal, query }) => listRequests(context, principal, query),
  ),
  defineRoute(
    {
      operationId: 'submitRequest',
      summary: 'Request a return-time change or an out-of-hours roll call',
      method: 'post',
      path: '/requests',
      access: 'driver',
      input: { body: newDriverRequestSchema },
      output: driverRequestSchema,
      errors: [
        'not_found',
        'not_on_duty',
        'request_already_pending',
        'request_already_submitted',
      ],
    },
    ({ context, principal, body }) =>
      runDriverTransaction(context, principal.accountId, transaction =>
        submitRequest(transaction, body),
      ),
  ),
  defineRoute(
    {
      operationId: 'withdrawRequest',
      summary: 'Withdraw a pending request',
      method: 'post',
      path: '/requests/{id}/withdraw',
      access: 'driver',
      input: { params: idParamsSchema },
      output: driverRequestSchema,
      errors: ['request_not_pending'],
    },
    ({ context, principal, params }) =>
      runDriverTransaction(context, principal.accountId, transaction =>
        withdrawRequest(transaction, params.id),
      ),
  ),
  defineRoute(
    {
      operationId: 'listCompanyRequests',
      summary: "List the company's requests, newest first",
      method: 'get',
      path: '/officer/requests',
      access: 'officer',
      input: { query: requestFilterSchema },
      output: createPageSchema(officerDriverRequestSchema),
    },
    ({ context, principal, query }) =>
      listCompanyRequests(context, principal, query),
  ),
  defineRoute(
    {
      operationId: 'respondToRequest',
      summary: 'Accept or decline a pending request',
      method: 'post',
      path: '/officer/requests/{id}/response',
      access: 'officer',
      input: { params: idParamsSchema, body: requestResponseSchema },
      output: officerDriverRequestSchema,
      errors: ['request_not_pending'],
    },
    async ({ context, principal, params: { id }, body }) => {
      const driverId = await getOwningDriverId(
        context.database,
        driverRequests,
        { id, companyId: principal.companyId },
      );
      return runDriverTransaction(context, driverId, async transaction => ({
        ...(await respondToRequest(transaction, id, principal, body)),
        driverName: transaction.driver.displayName,
      }));
    },
  ),
];
