import type { Draft } from '../domain/draft';
import type { RollCall } from '../domain/models';
import { launchSignedIn } from './appLifecycle';
import { buildDraft, buildRollCall } from './factories';
import { phone } from './fakePhone';
import { server } from './fakeServer';
import { pressButton } from './userActions';

/** Opens Home with a stored draft. Its accepted photo, if any, is waiting for upload. */
export async function launchWithDraft(
  overrides: Partial<Draft> = {},
): Promise<void> {
  const draft = buildDraft(overrides);
  const { id: rollCallId, photo } = draft;
  if (photo) phone.fileNames.add(photo.fileName);
  const pendingUpload = photo?.isAccepted
    ? {
        rollCallId,
        fileName: photo.fileName,
        attempts: 0,
        nextAttemptAtMs: 0,
        errorMessage: null,
      }
    : null;
  await launchSignedIn({ draft, pendingUpload });
}

/** Opens a stored draft at its step: by default, the screen with Send. */
export async function resumeDraft(
  overrides: Partial<Draft> = {},
): Promise<void> {
  await launchWithDraft(overrides);
  await pressButton(/^Continue/);
}

export function openCamera(): Promise<void> {
  return resumeDraft({ step: 'detector', photo: null, readingText: '' });
}

/** Opens the screen of a sent roll call: by default, a queued one. */
export async function launchInCall(
  overrides: Partial<RollCall> = {},
): Promise<void> {
  const rollCall = { ...buildRollCall(), ...overrides };
  server.rollCalls = [rollCall];
  await launchSignedIn({
    call: {
      rollCallId: rollCall.id,
      dismissedRollCallId: null,
      openedRequestIds: [],
    },
  });
}
