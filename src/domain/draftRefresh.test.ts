import {
  buildDraft,
  buildDuty,
  buildFormValues,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { refreshDraft } from './draftRefresh';

describe('a draft answered at 08:30 for a trip from 09:00 to 17:30', () => {
  const form = buildFormValues({ departedAt: toInstant('09:00') });

  function getFormAt(clockTime) {
    const duty = buildDuty({ nowMs: toTimeMs(clockTime) });
    return refreshDraft(buildDraft({ form }), duty).form;
  }

  it('keeps every entry for 2 h', () => {
    expect(getFormAt('10:30:00')).toEqual(form);
  });

  it('then loses only its health answers', () => {
    expect(getFormAt('10:30:01')).toEqual({
      ...form,
      ill: null,
      fatigued: null,
      slept: null,
    });
  });

  it('departs "Now" once the expected return has passed', () => {
    expect(getFormAt('17:30').departedAt).toBeNull();
  });
});

it('keeps the ended request of an out-of-hours roll call', () => {
  const draft = buildDraft({ kind: 'out_of_hours', requestId: 'request-1' });

  expect(refreshDraft(draft, buildDuty()).requestId).toBe('request-1');
});
