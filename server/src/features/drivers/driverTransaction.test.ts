import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

const listChangedResources = () =>
  app.publishedChanges
    .filter(change => change.driverId === scenario.driver.id)
    .map(change => change.resource);

it('publishes each transition of an approved departure', async () => {
  await scenario.createDecidedRollCall();

  expect(listChangedResources()).toEqual([
    'rollCall',
    'rollCall',
    'rollCall',
    'trip',
  ]);
});

it('publishes nothing for a draft', async () => {
  await scenario.createDraftWithPhoto();

  expect(listChangedResources()).toEqual([]);
});
