import { healthRoutes } from './features/health/healthRoutes.js';
import type { Route } from './http/route.js';

export const routes: Route[] = [...healthRoutes];
