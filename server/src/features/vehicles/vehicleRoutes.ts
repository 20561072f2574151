import { defineRoute } from '../../http/route.js';
import { createListSchema } from '../../http/schemas.js';
import { listActiveVehicles } from './vehicleRepository.js';
import { vehicleSchema } from './vehicleSchemas.js';

export const vehicleRoutes = [
  defineRoute(
    {
      operationId: 'listVehicles',
      summary: "List the company's active vehicles",
      method: 'get',
      path: '/vehicles',
      access: 'driver',
      input: {},
      output: createListSchema(vehicleSchema),
    },
    async ({ context, principal }) => ({
      items: await listActiveVehicles(context.database, principal.companyId),
    }),
  ),
];
