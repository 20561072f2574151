import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { AppError } from '../../http/appError.js';
import { definePublicRoute } from '../../http/route.js';

export const healthRoutes = [
  definePublicRoute(
    {
      operationId: 'getHealth',
      summary: 'Check that the server can query its database',
      method: 'get',
      path: '/health',
      input: {},
      output: z.object({ status: z.literal('ok') }),
    },
    async ({ context }) => {
      try {
        await context.database.execute(sql`SELECT 1`);
      } catch (error) {
        throw new AppError('database_unavailable', 'The health query failed', {
          cause: error,
        });
      }
      return { status: 'ok' as const };
    },
  ),
];
