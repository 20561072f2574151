import {
  type QueryClient,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  QueuePrecondition,
  RollCall,
  RollCallDraft,
} from '../domain/models';
import { isRollCallActive } from '../domain/rollCalls';
import { SECOND_MS } from '../domain/time';
import { calculateClockOffsetMs } from './clockOffset';
import { hasErrorStatus } from './errors';
import type { HttpClient } from './httpClient';
import { useHttpClient } from './HttpClientContext';
import { MEMORY_ONLY } from './queryClient';
import { QUERY_KEYS } from './queryKeys';
import { findListedRollCall } from './rollCallLists';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;

export async function fetchRollCall(
  httpClient: HttpClient,
  rollCallId: string,
  signal?: AbortSignal,
): Promise<RollCall> {
  return (
    await httpClient.get<RollCall>(`/rollcalls/${rollCallId}`, { signal })
  ).data;
}

interface SavedDraft {
  photoKey: string | null;
  clockOffsetMs: number;
}

export async function saveRollCallDraft(
  httpClient: HttpClient,
  draft: RollCallDraft,
  signal: AbortSignal,
): Promise<SavedDraft> {
  const sentAtMs = Date.now();
  const { data, headers } = await httpClient.post<RollCall>(
    '/rollcalls',
    draft,
    { signal },
  );
  const clockOffsetMs = calculateClockOffsetMs({
    serverDate: headers.date ?? '',
    sentAtMs,
    receivedAtMs: Date.now(),
  });
  return { photoKey: data.photoKey, clockOffsetMs };
}

/** The server refuses if an abandoned request has since replaced the entries or photo of `precondition`. */
export async function queueRollCall(
  httpClient: HttpClient,
  precondition: QueuePrecondition,
  signal: AbortSignal,
): Promise<RollCall> {
  return (
    await httpClient.post<RollCall>(
      `/rollcalls/${precondition.draft.id}/queue`,
      precondition,
      { signal },
    )
  ).data;
}

interface PhotoUpload {
  rollCallId: string;
  formData: FormData;
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

/** Resolves to the stored photo's key. */
export async function uploadRollCallPhoto(
  httpClient: HttpClient,
  { rollCallId, formData, signal, onProgress }: PhotoUpload,
): Promise<string> {
  const response = await httpClient.post<{ photoKey: string }>(
    `/rollcalls/${rollCallId}/photo`,
    formData,
    {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) =>
        onProgress(Math.min(100, Math.round(progress * 100))),
    },
  );
  return response.data.photoKey;
}

/** Stores a write's response, cancelling any poll that could overwrite it with an older state. */
export async function cacheRollCall(
  queryClient: QueryClient,
  rollCall: RollCall,
): Promise<void> {
  const queryKey = [...QUERY_KEYS.rollCall, rollCall.id];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, rollCall);
}

/** Starts from a cached list's copy, if any, and polls while the roll call is queued or in session. */
export function useRollCallQuery(
  rollCallId: string | null,
): UseQueryResult<RollCall> {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...QUERY_KEYS.rollCall, rollCallId],
    queryFn: rollCallId
      ? ({ signal }) => fetchRollCall(httpClient, rollCallId, signal)
      : skipToken,
    initialData: () =>
      rollCallId ? findListedRollCall(queryClient, rollCallId) : undefined,
    initialDataUpdatedAt: 0,
    staleTime: 0,
    refetchInterval: ({ state: { data, error } }) => {
      const isFinal =
        (data && !isRollCallActive(data)) || hasErrorStatus(error, 404);
      return isFinal ? false : POLL_INTERVAL_MS;
    },
    ...MEMORY_ONLY,
  });
}

export function useCancelRollCallMutation(): UseMutationResult<
  RollCall,
  Error,
  string
> {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async rollCallId =>
      (await httpClient.post<RollCall>(`/rollcalls/${rollCallId}/cancel`)).data,
    onSuccess: rollCall => cacheRollCall(queryClient, rollCall),
  });
}
