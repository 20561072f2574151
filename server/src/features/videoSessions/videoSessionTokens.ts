import { hkdfSync } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { VideoAccessError, VideoRole } from './signalingProtocol.js';

const TOKEN_ALGORITHM = 'HS256';
const SIGNING_KEY_LENGTH_BYTES = 32;

const claimsSchema = z.object({
  rollCallId: z.string(),
  role: z.enum(['driver', 'officer']),
  authSessionId: z.string(),
  exp: z.number(),
});

/** Admits one role to one call for as long as the call and the auth session are live. */
export interface VideoGrant {
  rollCallId: string;
  role: VideoRole;
  authSessionId: string;
  expiresAt: Date;
}

export interface VideoSession {
  url: string;
  token: string;
}

/** secretKey also keys other HMACs, so video tokens use a key derived for this purpose alone. */
function deriveSigningKey(secretKey: string): Uint8Array {
  return new Uint8Array(
    hkdfSync(
      'sha256',
      secretKey,
      '',
      'video-session-token',
      SIGNING_KEY_LENGTH_BYTES,
    ),
  );
}

/** The token has no issue time or nonce, so every poll of a roll call returns the same one. */
export async function createVideoSession(
  config: { publicUrl: string; secretKey: string },
  grant: VideoGrant,
): Promise<VideoSession> {
  const { rollCallId, role, authSessionId, expiresAt } = grant;
  const token = await new SignJWT({ rollCallId, role, authSessionId })
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setExpirationTime(expiresAt)
    .sign(deriveSigningKey(config.secretKey));
  return { url: `${config.publicUrl}/video/`, token };
}

/** Checks the signature and expiry only; the caller checks the roll call and the auth session. */
export async function verifyVideoToken(
  secretKey: string,
  token: string,
  now: Date,
): Promise<{ grant: VideoGrant } | { error: VideoAccessError }> {
  try {
    const { payload } = await jwtVerify(token, deriveSigningKey(secretKey), {
      algorithms: [TOKEN_ALGORITHM],
      currentDate: now,
    });
    const { exp, ...claims } = claimsSchema.parse(payload);
    return { grant: { ...claims, expiresAt: new Date(exp * 1000) } };
  } catch (error) {
    return {
      error: error instanceof errors.JWTExpired ? 'call_ended' : 'unauthorized',
    };
  }
}
