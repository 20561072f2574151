import sharp from 'sharp';
import { expect, it } from 'vitest';
import { purgeExpiredData } from '../../src/jobs/purge.js';
import { createScenario } from '../scenario.js';
import { createTestApp } from '../testApp.js';
import { startSeaweedFs } from './seaweedFs.js';

const seaweedFs = await startSeaweedFs();
const app = await createTestApp(seaweedFs.environment);

it('stores an uploaded photo in the bucket', async () => {
  const scenario = await createScenario(app);

  const { photoKey } = await scenario.createDraftWithPhoto();

  expect(await seaweedFs.listFileNames()).toContain(photoKey);
});

it('serves a photo from the bucket', async () => {
  const scenario = await createScenario(app);
  const { photoKey } = await scenario.createQueuedRollCall();

  const { body } = await scenario.officer.api.sendRequest<Buffer>(
    'get',
    `/officer/media/${photoKey}`,
  );

  const { info } = await sharp(body).toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

it('purges only the expired photo from the bucket', async () => {
  const scenario = await createScenario(app);
  const expiredRollCall = await scenario.createDecidedRollCall(
    {},
    { verdict: 'redo' },
  );
  app.clock.advanceDays(1);
  const retainedRollCall = await scenario.createDecidedRollCall();
  app.clock.advanceDays(365);

  await purgeExpiredData(app);

  const fileNames = await seaweedFs.listFileNames();
  expect(fileNames).not.toContain(expiredRollCall.photoKey);
  expect(fileNames).toContain(retainedRollCall.photoKey);
});
