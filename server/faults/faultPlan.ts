import fc from 'fast-check';

const DRIVER_COUNT = 20;
const ROLL_CALLS_PER_DRIVER = 50;
export const ROLL_CALL_COUNT = DRIVER_COUNT * ROLL_CALLS_PER_DRIVER;
const PROCESS_FAULT_COUNT = 30;
/** The proxy cycles through this many entries. */
const NETWORK_FAULT_COUNT = 5000;

function createSequence<Item>(item: fc.Arbitrary<Item>, length: number) {
  return fc.array(item, { minLength: length, maxLength: length });
}

/** Yields commonValue three times in four. */
function createSkewedChoice<const Value>(
  commonValue: Value,
  rareValues: Value[],
) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant(commonValue) },
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
  );
}

const plannedRollCallArbitrary = fc.record({
  outcome: createSkewedChoice('approved', ['rejected', 'redo', 'cancelled']),
  retakeCount: createSkewedChoice(0, [1, 2]),
  distanceKm: fc.integer({ min: 0, max: 5000 }).map(value => value / 10),
});

const networkFaultArbitrary = fc.record({
  type: createSkewedChoice('none', [
    'droppedResponse',
    'concurrentRepeat',
    'lateRepeat',
    'truncatedRequest',
  ]),
  repeatDelayMs: fc.integer({ min: 0, max: 2000 }),
});

const processFaultArbitrary = fc.record({
  type: fc.constantFrom('serverKill', 'postgresRestart', 'postgresCrash'),
  finishedRollCallCount: fc.integer({ min: 1, max: ROLL_CALL_COUNT * 0.9 }),
});

export function createFaultPlan(seed: number) {
  const [plan] = fc.sample(
    fc.record({
      rollCallsByDriver: createSequence(
        createSequence(plannedRollCallArbitrary, ROLL_CALLS_PER_DRIVER),
        DRIVER_COUNT,
      ),
      networkFaults: createSequence(networkFaultArbitrary, NETWORK_FAULT_COUNT),
      processFaults: createSequence(processFaultArbitrary, PROCESS_FAULT_COUNT),
    }),
    { seed, numRuns: 1, unbiased: true },
  );
  if (!plan) throw new Error(`No plan was generated for seed=${seed}`);
  return plan;
}

export type FaultPlan = ReturnType<typeof createFaultPlan>;
export type PlannedRollCall = FaultPlan['rollCallsByDriver'][number][number];
export type NetworkFault = FaultPlan['networkFaults'][number];
export type ProcessFault = FaultPlan['processFaults'][number];
