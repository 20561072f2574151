import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../test/scenario.js';
import { createTestApp } from '../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

function updateRollCall(rollCallId: string, assignment: string) {
  return app.database.$client.query(
    `UPDATE roll_calls SET ${assignment} WHERE id = $1`,
    [rollCallId],
  );
}

it.each([
  'reading_mg_l = 0',
  "photo_key = 'other.jpg'",
  'ill = true',
  "driver_name = 'other'",
  'departed_at = queued_at',
])('rejects "%s" on a queued roll call', async assignment => {
  const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.15 });

  await expect(updateRollCall(id, assignment)).rejects.toThrow(
    'Cannot update rollCallId',
  );
});

it.each([
  'alcohol_detected = false',
  "officer_comment = ''",
  "officer_name = 'other'",
  'expires_at = decided_at',
])('rejects "%s" after the verdict', async assignment => {
  const { id } = await scenario.createDecidedRollCall(
    {},
    { verdict: 'rejected', alcoholDetected: true },
  );

  await expect(updateRollCall(id, assignment)).rejects.toThrow(
    'Cannot update rollCallId',
  );
});

it('rejects a change of verdict', async () => {
  const { id } = await scenario.createDecidedRollCall(
    {},
    { verdict: 'rejected' },
  );

  await expect(updateRollCall(id, "status = 'approved'")).rejects.toThrow(
    'Invalid transition',
  );
});

it('rejects a change to a confirmation', async () => {
  await scenario.confirmRollCall((await scenario.createDecidedRollCall()).id);

  await expect(
    app.database.$client.query(
      "UPDATE roll_call_confirmations SET officer_name = 'other'",
    ),
  ).rejects.toThrow('append-only');
});
