import { z } from 'zod';
import { idSchema, waypointsSchema } from '../../http/schemas.js';
import { LOCALES } from '../../locale.js';
import { companySchema } from '../companies/companies.js';

export const driverSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    email: z.string(),
    displayName: z.string(),
    defaultVehicleId: idSchema.nullable(),
    defaultWaypoints: z.array(z.string()),
    locale: z.enum(LOCALES),
    company: companySchema,
  })
  .meta({ id: 'Driver' });

export const driverUpdateSchema = z
  .object({
    defaultVehicleId: idSchema.nullable(),
    defaultWaypoints: waypointsSchema,
    locale: z.enum(LOCALES),
  })
  .partial()
  .meta({
    id: 'DriverUpdate',
    description: 'An omitted field keeps its value.',
  });

export type Driver = z.output<typeof driverSchema>;
export type DriverUpdate = z.output<typeof driverUpdateSchema>;
