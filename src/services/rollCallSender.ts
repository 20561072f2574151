import { onlineManager } from '@tanstack/react-query';

import {
  cacheRollCall,
  fetchRollCall,
  queueRollCall,
  saveRollCallDraft,
} from '../api/rollCalls';
import type { Unsubscribe } from '../device/DeviceAdapters';
import { toRollCallDraft } from '../domain/draft';
import type { RollCall } from '../domain/models';
import { callStarted } from '../store/callSlice';
import { photoAccepted, sendAttempted } from '../store/draftSlice';
import type { ServiceDependencies } from './ServiceDependencies';
import type { UploadQueue } from './uploadQueue';

export interface RollCallSender {
  /** Queues the draft once the server has its latest entries and photo. */
  sendDraft(signal: AbortSignal): Promise<void>;
  /** Starts the call if an earlier queue request took effect although its response was lost. */
  recoverSentDraft(): Promise<void>;
  /** Calls `recoverSentDraft` at each reconnect. */
  startRecovery(): Unsubscribe;
}

export function createRollCallSender(
  { store, persistor, httpClient, queryClient }: ServiceDependencies,
  uploadQueue: UploadQueue,
): RollCallSender {
  async function startCall(rollCall: RollCall): Promise<void> {
    await cacheRollCall(queryClient, rollCall);
    store.dispatch(callStarted(rollCall.id));
  }

  async function recoverSentDraft(): Promise<void> {
    const { draft } = store.getState();
    if (!draft?.isSendAttempted) return;

    const rollCall = await fetchRollCall(httpClient, draft.id).catch(
      () => null,
    );
    if (rollCall && rollCall.status !== 'draft') await startCall(rollCall);
  }

  async function queueDraft(signal: AbortSignal): Promise<RollCall> {
    await uploadQueue.flushUpload();

    const { draft } = store.getState();
    const rollCallDraft = draft && toRollCallDraft(draft);
    if (!rollCallDraft || !draft.photo) {
      throw new Error(
        `Cannot send draftId=${draft?.id}: an entry or the photo is missing`,
      );
    }

    const savedDraft = await saveRollCallDraft(
      httpClient,
      rollCallDraft,
      signal,
    );
    if (savedDraft.photoKey !== draft.photo.photoKey) {
      // The server has purged an old draft's photo, or a replaced upload arrived last.
      store.dispatch(
        photoAccepted({ rollCallId: draft.id, fileName: draft.photo.fileName }),
      );
      await uploadQueue.flushUpload();
    }

    const photoKey = store.getState().draft?.photo?.photoKey;
    if (!photoKey) {
      throw new Error(`Cannot send draftId=${draft.id}: photoKey is missing`);
    }

    store.dispatch(sendAttempted());
    await persistor.flush();
    return queueRollCall(
      httpClient,
      { draft: rollCallDraft, photoKey },
      signal,
    );
  }

  async function sendDraft(signal: AbortSignal): Promise<void> {
    try {
      await startCall(await queueDraft(signal));
    } catch (error) {
      void recoverSentDraft();
      throw error;
    }
  }

  function startRecovery(): Unsubscribe {
    return onlineManager.subscribe(isOnline => {
      if (isOnline) void recoverSentDraft();
    });
  }

  return { sendDraft, recoverSentDraft, startRecovery };
}
