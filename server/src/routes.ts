import { authRoutes } from './features/auth/authRoutes.js';
import { driverRequestRoutes } from './features/driverRequests/driverRequestRoutes.js';
import { driverRoutes } from './features/drivers/driverRoutes.js';
import { exportRoutes } from './features/exports/exportRoutes.js';
import { healthRoutes } from './features/health/healthRoutes.js';
import { mediaRoutes } from './features/media/mediaRoutes.js';
import { officerRollCallRoutes } from './features/rollCalls/officerRollCallRoutes.js';
import { rollCallRoutes } from './features/rollCalls/rollCallRoutes.js';
import { tripRoutes } from './features/trips/tripRoutes.js';
import { vehicleRoutes } from './features/vehicles/vehicleRoutes.js';
import type { Route } from './http/route.js';

/** Express matches in this order, so the polled routes come first. */
export const routes: Route[] = [
  ...rollCallRoutes,
  ...mediaRoutes,
  ...tripRoutes,
  ...driverRequestRoutes,
  ...driverRoutes,
  ...vehicleRoutes,
  ...authRoutes,
  ...officerRollCallRoutes,
  ...exportRoutes,
  ...healthRoutes,
];
