import {
  buildDraft,
  buildDraftPhoto,
  buildDuty,
  buildFormValues,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { getResumeStep, isPhotoStale, toRollCallDraft } from './draft';

describe('getResumeStep', () => {
  it.each(['details', 'detector', 'call'])(
    'returns the saved step %s',
    step => {
      expect(getResumeStep(buildDraft({ step }), buildDuty())).toBe(step);
    },
  );

  it.each([
    ['the expected return has passed', { nowMs: toTimeMs('18:00') }],
    ['the vehicle was deactivated', { vehicles: [] }],
  ])('returns details if %s', (_description, dutyFields) => {
    expect(getResumeStep(buildDraft(), buildDuty(dutyFields))).toBe('details');
  });

  it.each([
    ['the photo is missing', { photo: null }],
    [
      'the photo is not accepted',
      { photo: buildDraftPhoto({ isAccepted: false }) },
    ],
    ['the reading is invalid', { readingText: '15' }],
  ])('returns detector if %s', (_description, draftFields) => {
    expect(getResumeStep(buildDraft(draftFields), buildDuty())).toBe(
      'detector',
    );
  });
});

it.each([
  ['08:30:00', false],
  ['08:30:01', true],
])('isPhotoStale for a photo from 08:00 at %s is %p', (clockTime, expected) => {
  const photo = buildDraftPhoto({ capturedAt: toInstant('08:00') });

  expect(isPhotoStale(photo, toTimeMs(clockTime))).toBe(expected);
});

describe('toRollCallDraft', () => {
  const commonFields = {
    id: 'roll-call-1',
    readingMgL: 0,
    health: { ill: false, fatigued: false, slept: true },
    note: '',
  };

  it('returns a departure\'s body, with null for "Now"', () => {
    expect(toRollCallDraft(buildDraft())).toEqual({
      ...commonFields,
      kind: 'departure',
      vehicleId: 'vehicle-1',
      departedAt: null,
      expectedReturnAt: toInstant('17:30'),
      waypoints: [],
      startOdometerKm: 12_000,
    });
  });

  it("returns a return's body", () => {
    const draftFields = { kind: 'return', tripId: 'trip-1' };

    expect(toRollCallDraft(buildDraft(draftFields))).toEqual({
      ...commonFields,
      ...draftFields,
      returnedAt: null,
      endOdometerKm: 12_000,
    });
  });

  it("returns an out-of-hours roll call's body", () => {
    const draftFields = { kind: 'out_of_hours', requestId: 'request-1' };

    expect(toRollCallDraft(buildDraft(draftFields))).toEqual({
      ...commonFields,
      ...draftFields,
      vehicleId: 'vehicle-1',
    });
  });

  it.each(['', '0.004'])(
    'sends the invalid reading "%s" as null, not 0',
    readingText => {
      expect(
        toRollCallDraft(buildDraft({ readingText })).readingMgL,
      ).toBeNull();
    },
  );

  it.each([
    ['slept', null],
    ['vehicleId', null],
    ['odometerText', ''],
    ['note', 'あ'.repeat(501)],
  ])('returns null while %s is invalid', (field, value) => {
    const form = buildFormValues({ [field]: value });

    expect(toRollCallDraft(buildDraft({ form }))).toBeNull();
  });
});
