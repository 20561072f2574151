import { onlineManager } from '@tanstack/react-query';

import { ApiError, hasErrorStatus, isTransientError } from '../api/errors';
import { saveRollCallDraft, uploadRollCallPhoto } from '../api/rollCalls';
import type { Unsubscribe } from '../device/DeviceAdapters';
import { type DraftPhoto, toRollCallDraft } from '../domain/draft';
import type { RollCallDraft } from '../domain/models';
import { SECOND_MS, toIsoString } from '../domain/time';
import { photoDiscarded, photoUploaded } from '../store/draftSlice';
import {
  type PendingUpload,
  uploadAttemptFailed,
} from '../store/pendingUploadSlice';
import type { RootState } from '../store/store';
import { uploadProgressChanged } from '../store/uploadProgressSlice';
import type { ServiceDependencies } from './ServiceDependencies';

const RETRY_DELAYS_SECONDS = [2, 4, 8, 16, 32];

export interface UploadQueue {
  /** Uploads the pending photo whenever an attempt is due and the app is online. */
  startUploading(): Unsubscribe;
  /** Waits for the running attempt, or starts one without its delay. Rejects if that attempt fails. */
  flushUpload(): Promise<void>;
}

interface UploadTask extends PendingUpload {
  rollCallDraft: RollCallDraft;
  photo: DraftPhoto;
}

interface RunningAttempt {
  fileName: string;
  abortController: AbortController;
  completion: Promise<void>;
}

function selectUploadTask({
  auth,
  draft,
  pendingUpload,
}: RootState): UploadTask | null {
  if (!auth.token || !pendingUpload || !draft?.photo) return null;
  const rollCallDraft = toRollCallDraft(draft);
  return (
    rollCallDraft && { ...pendingUpload, rollCallDraft, photo: draft.photo }
  );
}

function getNextAttemptAtMs(task: UploadTask, error: unknown): number | null {
  const delaySeconds = RETRY_DELAYS_SECONDS[task.attempts];
  const isRetryable = isTransientError(error) || hasErrorStatus(error, 429);
  return isRetryable && delaySeconds
    ? Date.now() + delaySeconds * SECOND_MS
    : null;
}

export function createUploadQueue({
  device,
  store,
  httpClient,
}: ServiceDependencies): UploadQueue {
  let runningAttempt: RunningAttempt | null = null;
  let attemptTimer: ReturnType<typeof setTimeout> | undefined;

  async function uploadPhoto(
    { rollCallId, rollCallDraft, fileName, photo }: UploadTask,
    signal: AbortSignal,
  ): Promise<void> {
    // Android reports a missing file as a network error, which would be retried.
    if (!(await device.photoFiles.getPhotoUri(fileName))) {
      if (!signal.aborted) store.dispatch(photoDiscarded());
      throw new Error(`Photo fileName=${fileName} does not exist`);
    }

    store.dispatch(uploadProgressChanged(0));
    const { clockOffsetMs } = await saveRollCallDraft(
      httpClient,
      rollCallDraft,
      signal,
    );
    // The capture time enters the record, so it is converted from the phone's clock to the server's.
    const capturedAtMs = Date.parse(photo.capturedAt) + clockOffsetMs;

    const formData = new FormData();
    formData.append('photoSource', photo.source);
    formData.append('capturedAt', toIsoString(capturedAtMs));
    await device.photoFiles.appendPhoto(formData, 'photo', fileName);
    const photoKey = await uploadRollCallPhoto(httpClient, {
      rollCallId,
      formData,
      signal,
      onProgress: percent =>
        runningAttempt && store.dispatch(uploadProgressChanged(percent)),
    });
    store.dispatch(photoUploaded({ fileName, photoKey }));
  }

  async function runAttempt(
    task: UploadTask,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await uploadPhoto(task, signal);
    } catch (error) {
      // An attempt that was aborted by a lost network, a retake or a sign-out is not counted.
      if (!signal.aborted) {
        const errorMessage =
          (error instanceof ApiError && error.localizedMessage) || null;
        store.dispatch(
          uploadAttemptFailed({
            nextAttemptAtMs: getNextAttemptAtMs(task, error),
            errorMessage,
          }),
        );
      }
      throw error;
    } finally {
      runningAttempt = null;
      store.dispatch(uploadProgressChanged(null));
    }
  }

  async function flushUpload(): Promise<void> {
    const task = selectUploadTask(store.getState());
    if (task && !runningAttempt) {
      const abortController = new AbortController();
      const completion = runAttempt(task, abortController.signal);
      runningAttempt = { fileName: task.fileName, abortController, completion };
    }
    await runningAttempt?.completion;
  }

  function scheduleAttempt(): void {
    clearTimeout(attemptTimer);
    const state = store.getState();

    if (runningAttempt) {
      const isObsolete =
        !state.auth.token ||
        state.draft?.photo?.fileName !== runningAttempt.fileName;
      if (isObsolete) runningAttempt.abortController.abort();
      return;
    }

    const task = selectUploadTask(state);
    if (!task || task.nextAttemptAtMs === null || !onlineManager.isOnline()) {
      return;
    }

    attemptTimer = setTimeout(
      () => {
        flushUpload().catch(() => {
          // runAttempt has recorded the failure in the store.
        });
      },
      Math.max(0, task.nextAttemptAtMs - Date.now()),
    );
  }

  function startUploading(): Unsubscribe {
    const subscriptions = [
      store.subscribe(scheduleAttempt),
      onlineManager.subscribe(scheduleAttempt),
      device.network.subscribeToConnectivity(isConnected => {
        if (!isConnected) runningAttempt?.abortController.abort();
      }),
    ];
    scheduleAttempt();

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(attemptTimer);
      runningAttempt?.abortController.abort();
    };
  }

  return { startUploading, flushUpload };
}
