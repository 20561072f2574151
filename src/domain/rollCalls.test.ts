import { buildRollCall, NOW_MS, toInstant } from '../testing/factories';
import { getRollCallOutcome, isRollCallRetained } from './rollCalls';

it.each([
  ['driver', 'cancelled'],
  ['queue_timeout', 'queue_timeout'],
  ['verdict_timeout', 'verdict_timeout'],
])('gives cancelReason=%s the outcome %s', (cancelReason, expectedOutcome) => {
  expect(
    getRollCallOutcome(buildRollCall({ status: 'cancelled', cancelReason })),
  ).toBe(expectedOutcome);
});

it.each([
  ['an active roll call', true, { expiresAt: null }],
  ['a record that expires in 1 s', true, { expiresAt: toInstant('08:30:01') }],
  ['a record that expires now', false, { expiresAt: toInstant('08:30:00') }],
  ['a draft', false, { queuedAt: null, date: null }],
])('isRollCallRetained for %s is %p', (_description, expected, fields) => {
  expect(isRollCallRetained(buildRollCall(fields), NOW_MS)).toBe(expected);
});
