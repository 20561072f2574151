import {
  createApiClient,
  unwrapResponse,
  type ApiClient,
} from '../dev/apiClient';
import { seedDatabase } from '../dev/seed/seedDatabase';
import { requestToken } from '../dev/services/signIn';
import { createMediaStorage } from '../server/src/features/media/mediaStorage';
import { expect, test } from './harness/fixtures';

const JUST_AFTER_MIDNIGHT = new Date('2027-01-12T00:05:00+09:00');

let api: ApiClient;

const listRollCalls = async () =>
  (await unwrapResponse(api.GET('/rollcalls'))).items;

test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ stack }) => {
  stack.clock.setTime(JUST_AFTER_MIDNIGHT);
  await seedDatabase(stack.config, JUST_AFTER_MIDNIGHT);
  const token = await requestToken(stack, '/auth', {
    companyCode: 'MINATO24',
    email: 'k.sato@example.com',
  });
  api = createApiClient(stack.serverUrl, token);
});

test('the seeded driver has not departed', async () => {
  const { dutyStatus } = await unwrapResponse(api.GET('/trips/current'));

  expect(dutyStatus).toBe('not_departed');
});

test('the seeded default vehicle has lastOdometerKm=12000', async () => {
  const { defaultVehicleId } = await unwrapResponse(api.GET('/me'));
  const { items: vehicles } = await unwrapResponse(api.GET('/vehicles'));

  expect(vehicles.find(({ id }) => id === defaultVehicleId)).toMatchObject({
    lastOdometerKm: 12_000,
  });
});

test('the seeded history has every outcome', async () => {
  const statuses = (await listRollCalls()).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(
    new Set(['approved', 'rejected', 'redo', 'cancelled']),
  );
});

test('seeding again changes nothing', async ({ stack }) => {
  const expectedRollCalls = await listRollCalls();

  await seedDatabase(stack.config, JUST_AFTER_MIDNIGHT);

  expect(await listRollCalls()).toEqual(expectedRollCalls);
});

test('seeding again replaces a missing photo', async ({ stack }) => {
  const photoKey = (await listRollCalls())[0]!.photoKey!;
  const mediaStorage = await createMediaStorage(stack.config.media);
  await mediaStorage.deletePhoto(photoKey);

  await seedDatabase(stack.config, JUST_AFTER_MIDNIGHT);

  const photo = await unwrapResponse(
    api.GET('/media/{photoKey}', {
      params: { path: { photoKey } },
      parseAs: 'blob',
    }),
  );
  expect(photo.type).toBe('image/jpeg');
});
