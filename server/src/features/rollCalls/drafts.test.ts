import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

it('saves a draft without a reading', async () => {
  expect(await scenario.saveDraft({ readingMgL: null })).toMatchObject({
    body: { status: 'draft', readingMgL: null, date: null },
  });
});

it('keeps the photo when the entries are replaced', async () => {
  const { id, photoKey } = await scenario.createDraftWithPhoto();

  expect(await scenario.saveDraft({ id, note: '変更後' })).toMatchObject({
    body: { note: '変更後', photoKey },
  });
});

it.each([0, 0.07, 0.29, 2])(
  'stores readingMgL=%d exactly',
  async readingMgL => {
    expect(await scenario.saveDraft({ readingMgL })).toMatchObject({
      body: { readingMgL },
    });
  },
);

it.each([' =1+1 ', '<b>"引用"</b>\n😀', '𠮷'.repeat(500)])(
  'stores note %# as typed',
  async note => {
    expect(await scenario.saveDraft({ note })).toMatchObject({
      body: { note },
    });
  },
);

it.each([
  ['id', 'not-a-uuid'],
  ['kind', 'midday'],
  ['readingMgL', 0.004],
  ['readingMgL', 1e-12],
  ['readingMgL', 2.01],
  ['readingMgL', -0.1],
  ['readingMgL', ''],
  ['startOdometerKm', -5],
  ['startOdometerKm', 12.15],
  ['startOdometerKm', 10_000_000],
  ['health', { ill: false }],
  ['note', 'a\0b'],
  ['note', '\ud800'],
  ['waypoints', [' ']],
  ['expectedReturnAt', '2027-04-02T18:00:00'],
  ['expectedReturnAt', '2027-02-30T18:00:00Z'],
  ['expectedReturnAt', '0000-01-01T00:00:00Z'],
])('refuses %s=%j', async (fieldName, value) => {
  const response = await scenario.saveDraft({ [fieldName]: value });

  expect(response.body.fieldErrors).toEqual({
    [fieldName]: expect.any(String),
  });
});

it.each([
  ['note', 'Use at most 500 characters.', 'あ'.repeat(501)],
  ['waypoints', 'Use at most 50 characters.', ['あ'.repeat(51)]],
  ['waypoints', 'Add at most 10.', Array(11).fill('倉庫')],
  ['vehicleId', 'This is required.', undefined],
])(
  'explains an invalid %s with "%s"',
  async (fieldName, expectedMessage, value) => {
    const response = await scenario.saveDraft({ [fieldName]: value });

    expect(response.body.fieldErrors).toEqual({ [fieldName]: expectedMessage });
  },
);

it('ignores fields that only the server sets', async () => {
  const response = await scenario.saveDraft({
    status: 'approved',
    officerName: '本人',
    photoKey: 'other.jpg',
  });

  expect(response.body).toMatchObject({
    status: 'draft',
    officerName: null,
    photoKey: null,
  });
});

it('refuses changed entries after queueing', async () => {
  const { id } = await scenario.createQueuedRollCall({ readingMgL: 0.15 });

  expect(await scenario.saveDraft({ id, readingMgL: 0 })).toMatchObject({
    status: 409,
    body: { code: 'roll_call_not_draft' },
  });
});

it('returns the current state for a repeated save after approval', async () => {
  const { id } = await scenario.createDecidedRollCall();

  expect(await scenario.saveDraft({ id })).toMatchObject({
    status: 200,
    body: { status: 'approved' },
  });
});
