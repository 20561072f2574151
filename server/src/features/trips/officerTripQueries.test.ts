import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

it.each([
  [60, false],
  [61, true],
])(
  'marks a 60-minute trip after %i minutes with isOverdue=%s',
  async (minuteCount, isOverdue) => {
    await scenario.createDecidedRollCall(await scenario.startTrip());
    await scenario.startTrip({ expectedReturnAt: app.clock.getInstant(60) });

    app.clock.advanceMinutes(minuteCount);

    expect(
      (await scenario.officer.api.get('/officer/trips?status=on_duty')).body,
    ).toMatchObject({ items: [{ isOverdue }] });
  },
);

it("omits a draft's planned trip", async () => {
  await scenario.createDraftWithPhoto();

  expect((await scenario.officer.api.get('/officer/trips')).body).toMatchObject(
    { items: [] },
  );
});
