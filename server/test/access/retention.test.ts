import { beforeEach, describe, expect, it } from 'vitest';
import type { ApiClient } from '../apiClient.js';
import { signIn } from '../factories.js';
import { createScenario } from '../scenario.js';
import { createTestApp } from '../testApp.js';

const app = await createTestApp();
const scenario = await createScenario(app);
const rollCall = await scenario.createDecidedRollCall(
  await scenario.startTrip(),
);

describe.each([
  { offsetMs: -1, status: 200, isVisible: true },
  { offsetMs: 0, status: 404, isVisible: false },
])(
  "the driver's routes, 365 days + $offsetMs ms after the verdict",
  ({ offsetMs, status, isVisible }) => {
    let api: ApiClient;

    beforeEach(async () => {
      app.clock.advanceDays(365);
      app.clock.advanceMilliseconds(offsetMs);
      ({ api } = await signIn(app, { driverId: scenario.driver.id }));
    });

    it(`answer for the roll call with status=${status}`, async () => {
      expect(await api.get(`/rollcalls/${rollCall.id}`)).toMatchObject({
        status,
      });
    });

    it(`answer for the photo with status=${status}`, async () => {
      expect(await api.get(`/media/${rollCall.photoKey}`)).toMatchObject({
        status,
      });
    });

    it.each(['/rollcalls', '/trips/current', '/trips/daily-distances'])(
      `have isVisible=${isVisible} for the trip in %s`,
      async path => {
        const { text } = await api.get(path);

        expect(text.includes('"distanceKm":150')).toBe(isVisible);
      },
    );
  },
);

it("follows the company's retentionDays", async () => {
  const twoYearScenario = await createScenario(app, { retentionDays: 730 });

  const { expiresAt } = await twoYearScenario.createDecidedRollCall();

  expect(expiresAt).toBe(app.clock.getInstant(730 * 24 * 60));
});
