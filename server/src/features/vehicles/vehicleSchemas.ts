import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const vehicleSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    plateNumber: z.string(),
    active: z.boolean(),
    lastOdometerKm: z
      .number()
      .nullable()
      .describe("From the vehicle's latest trip, by any driver."),
  })
  .meta({ id: 'Vehicle' });

export type Vehicle = z.output<typeof vehicleSchema>;
