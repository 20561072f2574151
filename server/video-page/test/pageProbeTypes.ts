export interface ProbeOptions {
  /** `relay` restricts the page to TURN candidates. */
  iceTransportPolicy?: 'all' | 'relay';
  /** The number of getUserMedia calls that fail as if another app held the camera. */
  busyCaptureCount?: number;
  /** Makes play() reject until the user has tapped the page. */
  requiresGesture?: boolean;
}

interface TrackState {
  kind: string;
  enabled: boolean;
}

export interface ConnectionStats {
  decodedFrameCount: number;
  localCandidateType?: string;
  /** Of the last completed negotiation; Chromium may keep sending on an older pair that works. */
  localUsernameFragment?: string;
  maxBitrates: Record<string, number | undefined>;
}

/** Observes the browser APIs that the page calls, and raises the events that a phone would. */
export interface PageProbe {
  getMessages(): object[];
  getConnectionCount(): number;
  /** Describes the newest peer connection and its selected candidate pair. */
  getConnectionStats(): Promise<ConnectionStats>;
  /** The facingMode of each successful getUserMedia call. */
  getFacingModes(): unknown[];
  getLiveTracks(): TrackState[];
  sendCommand(command: object, target: 'window' | 'document'): void;
  closeSockets(): void;
  endVideoTrack(): void;
  muteVideoTrack(): void;
  setHidden(isHidden: boolean): void;
  dispatchWindowEvent(type: string): void;
}
