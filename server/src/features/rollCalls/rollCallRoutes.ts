import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { runDriverTransaction } from '../drivers/driverTransaction.js';
import { saveDraft } from './drafts.js';
import { cancelRollCall, queueRollCall } from './queueing.js';
import { getRollCall, listRollCalls } from './rollCallQueries.js';
import {
  queuePreconditionSchema,
  rollCallDraftSchema,
  rollCallSchema,
} from './rollCallSchemas.js';

export const rollCallRoutes = [
  defineRoute(
    {
      operationId: 'getRollCall',
      summary: 'Get a roll call with its queue position or video session',
      method: 'get',
      path: '/rollcalls/{id}',
      access: 'driver',
      input: { params: idParamsSchema },
      output: rollCallSchema,
    },
    ({ context, principal, params }) =>
      getRollCall(context, principal, params.id),
  ),
  defineRoute(
    {
      operationId: 'listRollCalls',
      summary: "List the driver's sent roll calls, newest first",
      method: 'get',
      path: '/rollcalls',
      access: 'driver',
      input: { query: pageQuerySchema },
      output: createPageSchema(rollCallSchema),
    },
    ({ context, principal, query }) => listRollCalls(context, principal, query),
  ),
  defineRoute(
    {
      operationId: 'saveRollCallDraft',
      summary: 'Create or update a draft',
      method: 'post',
      path: '/rollcalls',
      access: 'driver',
      input: { body: rollCallDraftSchema },
      output: rollCallSchema,
      errors: [
        'not_found',
        'roll_call_not_draft',
        'already_on_duty',
        'not_on_duty',
      ],
    },
    async ({ context, principal, body }) => {
      await runDriverTransaction(context, principal.accountId, transaction =>
        saveDraft(transaction, body),
      );
      return getRollCall(context, principal, body.id);
    },
  ),
  defineRoute(
    {
      operationId: 'queueRollCall',
      summary: "Send a draft to the officers' queue",
      method: 'post',
      path: '/rollcalls/{id}/queue',
      access: 'driver',
      input: {
        params: idParamsSchema,
        body: queuePreconditionSchema.optional(),
      },
      output: rollCallSchema,
      errors: [
        'photo_required',
        'draft_changed',
        'roll_call_already_active',
        'already_on_duty',
        'not_on_duty',
        'request_not_open',
      ],
    },
    async ({ context, principal, params, body }) => {
      await runDriverTransaction(context, principal.accountId, transaction =>
        queueRollCall(transaction, params.id, body),
      );
      return getRollCall(context, principal, params.id);
    },
  ),
  defineRoute(
    {
      operationId: 'cancelRollCall',
      summary: 'Cancel a queued roll call',
      method: 'post',
      path: '/rollcalls/{id}/cancel',
      access: 'driver',
      input: { params: idParamsSchema },
      output: rollCallSchema,
      errors: ['roll_call_not_queued'],
    },
    async ({ context, principal, params }) => {
      await runDriverTransaction(context, principal.accountId, transaction =>
        cancelRollCall(transaction, params.id),
      );
      return getRollCall(context, principal, params.id);
    },
  ),
];
