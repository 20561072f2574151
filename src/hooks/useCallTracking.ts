import { useEffect, useEffectEvent } from 'react';

import { hasErrorStatus } from '../api/errors';
import { applyRollCallResult } from '../api/rollCallResult';
import { useRollCallQuery } from '../api/rollCalls';
import { useCurrentTripQuery } from '../api/trips';
import { isRollCallActive } from '../domain/rollCalls';
import { showCall } from '../navigation/rollCallNavigation';
import { useServices } from '../services/ServicesContext';
import { callStarted, resultDismissed } from '../store/callSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Shows the sent roll call after Send, after a restart, and each time its status changes. */
export function useCallTracking(): void {
  const dispatch = useAppDispatch();
  const { rollCallSender, queryClient } = useServices();
  const currentTripQuery = useCurrentTripQuery();
  const rollCallId = useAppSelector(state => state.call.rollCallId);
  const { data: rollCall, error } = useRollCallQuery(rollCallId);

  const activeRollCallId = currentTripQuery.data?.activeRollCallId;
  const status = rollCall?.status;
  const isMissing = hasErrorStatus(error, 404);

  // The roll call may have been sent from another phone.
  useEffect(() => {
    if (activeRollCallId) dispatch(callStarted(activeRollCallId));
  }, [dispatch, activeRollCallId]);

  // Each response shows that the server can now be asked about an unconfirmed Send.
  useEffect(() => {
    void rollCallSender.recoverSentDraft();
  }, [rollCallSender, currentTripQuery.dataUpdatedAt]);

  const handleStatusChange = useEffectEvent(() => {
    if (!rollCall) return;
    if (!isRollCallActive(rollCall)) applyRollCallResult(queryClient, rollCall);
    showCall(rollCall.id);
  });
  useEffect(() => handleStatusChange(), [rollCallId, status]);

  useEffect(() => {
    if (rollCallId && isMissing) dispatch(resultDismissed(rollCallId));
  }, [dispatch, rollCallId, isMissing]);
}
