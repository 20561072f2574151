import type { RollCall } from './models';

export type VideoSession = NonNullable<RollCall['videoSession']>;

export type VideoConnectionState =
  'connecting' | 'connected' | 'reconnecting' | 'ended';

type VideoPageErrorReason =
  | 'permission_denied'
  | 'media_unavailable'
  | 'insecure_context'
  | 'unauthorized';

export type VideoPageMessage =
  | { type: 'ready' }
  | { type: 'state'; state: VideoConnectionState }
  | { type: 'error'; reason: VideoPageErrorReason };

export type VideoPageCommand =
  { type: 'set_muted'; isMuted: boolean } | { type: 'flip_camera' };

interface VideoPageOptions {
  language: string;
  selfViewTop: number;
}

/** The token goes in the fragment, which is neither sent to the server nor logged by a proxy. */
export function buildVideoPageUrl(
  { url, token }: VideoSession,
  { language, selfViewTop }: VideoPageOptions,
): string {
  return `${url}#token=${encodeURIComponent(token)}&lang=${language}&selfViewTop=${Math.round(selfViewTop)}`;
}

export function parseVideoPageMessage(json: string): VideoPageMessage | null {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
