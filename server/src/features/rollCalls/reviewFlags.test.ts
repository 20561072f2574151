import { beforeEach, expect, it } from 'vitest';
import { createJpeg } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

async function getReviewFlags(entries = {}, photoForm = {}) {
  const { id } = (await scenario.saveDraft(entries)).body;
  await scenario.uploadPhoto(id, photoForm);
  await scenario.queueRollCall(id);
  return (await scenario.getRecord(id)).reviewFlags;
}

it.each([
  [{}, []],
  [{ readingMgL: 0.01 }, ['positive_reading']],
  [
    { health: { ill: true, fatigued: false, slept: true } },
    ['health_check_failed'],
  ],
  [
    { health: { ill: false, fatigued: true, slept: true } },
    ['health_check_failed'],
  ],
  [
    { health: { ill: false, fatigued: false, slept: false } },
    ['health_check_failed'],
  ],
])('flags the entries %j with %j', async (entries, expectedFlags) => {
  expect(await getReviewFlags(entries)).toEqual(expectedFlags);
});

it.each([
  [720, ['earlier_positive_reading']],
  [721, []],
])(
  'flags a roll call %i minutes after a cancelled positive reading with %j',
  async (minuteCount, expectedFlags) => {
    const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.2 });
    await scenario.cancelRollCall(id);

    app.clock.advanceMinutes(minuteCount);

    expect(await getReviewFlags()).toEqual(expectedFlags);
  },
);

it('flags a gallery photo', async () => {
  scenario = await createScenario(app, { allowGalleryPhoto: true });

  expect(await getReviewFlags({}, { photoSource: 'gallery' })).toEqual([
    'gallery_photo',
  ]);
});

it.each([
  [30, []],
  [31, ['stale_photo']],
])(
  'flags a photo aged %i minutes with %j',
  async (ageMinutes, expectedFlags) => {
    expect(
      await getReviewFlags(
        {},
        { capturedAt: app.clock.getInstant(-ageMinutes) },
      ),
    ).toEqual(expectedFlags);
  },
);

it('flags a photo that another driver has sent', async () => {
  const photo = await createJpeg();
  await getReviewFlags({}, { photo });
  scenario = await scenario.addDriver();

  expect(await getReviewFlags({}, { photo })).toEqual(['duplicate_photo']);
});

it.each([
  [12_149.9, ['odometer_mismatch']],
  [12_150, []],
  [14_150, []],
  [14_150.1, ['odometer_mismatch']],
])(
  'flags startOdometerKm=%d after 12,150 km with %j',
  async (startOdometerKm, expectedFlags) => {
    await scenario.createDecidedRollCall(await scenario.startTrip());

    expect(await getReviewFlags({ startOdometerKm })).toEqual(expectedFlags);
  },
);

it('flags a distance above 2,000 km', async () => {
  expect(
    await getReviewFlags({
      ...(await scenario.startTrip()),
      endOdometerKm: 14_000.1,
    }),
  ).toEqual(['odometer_mismatch']);
});
