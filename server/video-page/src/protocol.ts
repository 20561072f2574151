export type * from '../../src/features/videoSessions/signalingProtocol.js';
