import type { CapturedEmail } from '../../services/SmtpCaptureServer';

/** Response bodies of the preview server's own routes, `GET /dev-api/<key>`. */
export interface DevApiResponses {
  config: { publicUrl: string };
  inbox: CapturedEmail[];
  /** One bearer token for each company that OfficerSimulator serves. */
  officerTokens: string[];
}

export const DEV_API_PATH = '/dev-api';

/** The preview server proxies this path to the Shirafu server's root. */
export const API_PROXY_PATH = '/api';

/** Dispatched on the video page's iframe element before any script of the page runs. */
export const DOCUMENT_START_EVENT = 'documentstart';

export async function fetchDevResource<Name extends keyof DevApiResponses>(
  name: Name,
): Promise<DevApiResponses[Name]> {
  const response = await fetch(`${DEV_API_PATH}/${name}`);
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status=${response.status}`);
  }
  return (await response.json()) as DevApiResponses[Name];
}
