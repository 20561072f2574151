import { defineRoute } from '../../http/route.js';
import { getDriver, updateDriver } from './driverProfile.js';
import { driverSchema, driverUpdateSchema } from './driverSchemas.js';

export const driverRoutes = [
  defineRoute(
    {
      operationId: 'getDriver',
      summary: "Get the driver's profile and company",
      method: 'get',
      path: '/me',
      access: 'driver',
      input: {},
      output: driverSchema,
    },
    ({ context, principal }) => getDriver(context, principal.accountId),
  ),
  defineRoute(
    {
      operationId: 'updateDriver',
      summary: "Update the driver's defaults and language",
      method: 'put',
      path: '/me',
      access: 'driver',
      input: { body: driverUpdateSchema },
      output: driverSchema,
      errors: ['not_found'],
    },
    async ({ context, principal, body }) => {
      await updateDriver(context, principal, body);
      return getDriver(context, principal.accountId);
    },
  ),
];
