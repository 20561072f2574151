import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const DRAFT_CHANGED = { status: 409, body: { code: 'draft_changed' } };

const app = await createTestApp();
let scenario: Scenario;
let draft: { id: string };
let photoKey: string;

beforeEach(async () => {
  scenario = await createScenario(app);
  draft = scenario.buildDraft({ readingMgL: 0.12 });
  ({ photoKey } = await scenario.createDraftWithPhoto(draft));
});

it('queues a draft that has the expected entries and photo', async () => {
  const response = await scenario.queueRollCall(draft.id, { draft, photoKey });

  expect(response.body).toMatchObject({ status: 'queued', readingMgL: 0.12 });
});

it('refuses a draft whose reading a delayed save has replaced', async () => {
  await scenario.saveDraft({ ...draft, readingMgL: 0 });

  const response = await scenario.queueRollCall(draft.id, { draft, photoKey });

  expect(response).toMatchObject(DRAFT_CHANGED);
});

it('refuses a draft whose photo a delayed upload has replaced', async () => {
  await scenario.uploadPhoto(draft.id);

  const response = await scenario.queueRollCall(draft.id, { draft, photoKey });

  expect(response).toMatchObject(DRAFT_CHANGED);
});
