import { setTimeout } from 'node:timers/promises';
import { getSuccessBody, type ApiResponse } from '../test/apiClient.js';
import { createJpeg } from '../test/factories.js';
import type { Scenario } from '../test/scenario.js';
import type { PlannedRollCall } from './faultPlan.js';

const RETRY_DELAY_MS = 100;

type SendRequest<Body> = () => Promise<ApiResponse<Body>>;

interface Draft {
  id: string;
}

interface PhotoForm {
  photo: Buffer;
  capturedAt: string;
}

function ignoreConnectionReset(error: NodeJS.ErrnoException) {
  if (error.code !== 'ECONNRESET') throw error;
  return null;
}

/** Retries after a lost connection or a 503. */
async function sendWithRetries<Body>(sendRequest: SendRequest<Body>) {
  while (true) {
    const response = await sendRequest().catch(ignoreConnectionReset);
    if (response && response.status !== 503) return response;
    await setTimeout(RETRY_DELAY_MS);
  }
}

/** A refusal or a 500 ends the run. */
async function sendUntilAcknowledged<Body>(sendRequest: SendRequest<Body>) {
  return getSuccessBody(await sendWithRetries(sendRequest));
}

async function createPhotoForm(): Promise<PhotoForm> {
  return { photo: await createJpeg(), capturedAt: new Date().toISOString() };
}

/** The app uploads a photo before the driver has typed its reading. */
async function uploadPhoto(scenario: Scenario, draft: Draft, form: PhotoForm) {
  await sendUntilAcknowledged(() =>
    scenario.saveDraft({ ...draft, readingMgL: null }),
  );
  const { photoKey } = await sendUntilAcknowledged(() =>
    scenario.uploadPhoto(draft.id, form),
  );
  return photoKey;
}

/** Sends the app's requests in the app's order. Returns the last photo that the driver took. */
export async function sendRollCall(
  scenario: Scenario,
  draft: Draft,
  retakeCount: number,
) {
  for (let retakeIndex = 0; retakeIndex < retakeCount; retakeIndex++)
    await uploadPhoto(scenario, draft, await createPhotoForm());
  const form = await createPhotoForm();
  let photoKey = await uploadPhoto(scenario, draft, form);

  while (true) {
    const savedDraft = await sendUntilAcknowledged(() =>
      scenario.saveDraft(draft),
    );
    if (savedDraft.photoKey !== photoKey) {
      photoKey = await uploadPhoto(scenario, draft, form);
      continue;
    }
    const response = await sendWithRetries(() =>
      scenario.queueRollCall(draft.id, { draft, photoKey }),
    );
    if (response.body.code !== 'draft_changed') {
      getSuccessBody(response);
      return form.photo;
    }
  }
}

export async function finishRollCall(
  scenario: Scenario,
  rollCallId: string,
  outcome: PlannedRollCall['outcome'],
) {
  if (outcome === 'cancelled')
    return sendUntilAcknowledged(() => scenario.cancelRollCall(rollCallId));

  await sendUntilAcknowledged(() => scenario.joinRollCall(rollCallId));
  return sendUntilAcknowledged(() =>
    scenario.recordVerdict(rollCallId, {
      verdict: outcome,
      alcoholDetected: outcome === 'rejected',
    }),
  );
}
