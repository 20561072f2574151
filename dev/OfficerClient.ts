import {
  createApiClient,
  unwrapResponse,
  type ApiClient,
  type ApiSchemas,
} from './apiClient';

export type OfficerRollCall = ApiSchemas['OfficerRollCall'];
export type OfficerDriverRequest = ApiSchemas['OfficerDriverRequest'];
export type RequestResponse = ApiSchemas['RequestResponse'];
export type Verdict = ApiSchemas['Verdict']['verdict'];

export function isVideoConnected(rollCall: OfficerRollCall): boolean {
  return Boolean(rollCall.driverConnectedAt && rollCall.officerConnectedAt);
}

/** The officer API, as one signed-in officer. */
export class OfficerClient {
  readonly api: ApiClient;

  constructor(baseUrl: string, token: string) {
    this.api = createApiClient(baseUrl, token);
  }

  async listQueuedRollCalls(): Promise<OfficerRollCall[]> {
    return (await unwrapResponse(this.api.GET('/officer/queue'))).items;
  }

  async listRollCalls(
    query: { status?: 'in_session'; unconfirmed?: 'true' } = {},
  ): Promise<OfficerRollCall[]> {
    const request = this.api.GET('/officer/rollcalls', { params: { query } });
    return (await unwrapResponse(request)).items;
  }

  downloadPhoto(photoKey: string): Promise<Blob> {
    return unwrapResponse(
      this.api.GET('/officer/media/{photoKey}', {
        params: { path: { photoKey } },
        parseAs: 'blob',
      }),
    );
  }

  joinRollCall(id: string): Promise<OfficerRollCall> {
    return unwrapResponse(
      this.api.POST('/officer/rollcalls/{id}/join', {
        params: { path: { id } },
      }),
    );
  }

  /** Derives alcoholDetected from the reading, and verificationMethod from the video connection. */
  recordVerdict(
    rollCall: OfficerRollCall,
    verdict: Verdict,
    comment?: string,
  ): Promise<OfficerRollCall> {
    return unwrapResponse(
      this.api.POST('/officer/rollcalls/{id}/verdict', {
        params: { path: { id: rollCall.id } },
        body: {
          verdict,
          comment,
          alcoholDetected: rollCall.readingMgL !== 0,
          verificationMethod: isVideoConnected(rollCall) ? 'video' : 'phone',
        },
      }),
    );
  }

  confirmRollCall(id: string): Promise<OfficerRollCall> {
    return unwrapResponse(
      this.api.POST('/officer/rollcalls/{id}/confirm', {
        params: { path: { id } },
      }),
    );
  }

  async listPendingRequests(): Promise<OfficerDriverRequest[]> {
    const request = this.api.GET('/officer/requests', {
      params: { query: { status: 'pending' } },
    });
    return (await unwrapResponse(request)).items;
  }

  respondToRequest(
    id: string,
    body: RequestResponse,
  ): Promise<OfficerDriverRequest> {
    return unwrapResponse(
      this.api.POST('/officer/requests/{id}/response', {
        params: { path: { id } },
        body,
      }),
    );
  }
}
