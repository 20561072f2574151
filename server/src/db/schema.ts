export * from './schema/auth.js';
export * from './schema/companies.js';
export * from './schema/driverRequests.js';
export * from './schema/enums.js';
export * from './schema/infrastructure.js';
export * from './schema/rollCalls.js';
export * from './schema/trips.js';
