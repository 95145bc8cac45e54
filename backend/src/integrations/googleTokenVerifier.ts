/** Verifies Google ID tokens against Google's published keys. */
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../errors.js';
import { emailSchema } from '../schemas/auth.js';
import { nameSchema } from '../schemas/common.js';
import type { GoogleTokenVerifier } from './types.js';

const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema.nullable().catch(null),
  email_verified: z.boolean().catch(false),
  name: nameSchema.nullable().catch(null),
});

/** jose caches the key set, and fetches it again when a token names an unknown key. */
function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return async (header, token) => {
    try {
      return await resolveKey(header, token);
    } catch (cause) {
      const isTokenError =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw cause;
      throw new ApiError('GOOGLE_UNAVAILABLE', "Google's key set could not be fetched", { cause });
    }
  };
}

export function createGoogleTokenVerifier(
  clientIds: string[],
  jwksUrl = GOOGLE_JWKS_URL,
): GoogleTokenVerifier {
  const resolveKey = createKeyResolver(jwksUrl);
  return {
    async verify(idToken) {
      const { payload } = await jwtVerify(idToken, resolveKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
      }).catch((error: unknown) => {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError('INVALID_GOOGLE_TOKEN', `idToken is invalid: ${error.message}`);
      });
      const claims = claimsSchema.parse(payload);
      const verifiedEmail = claims.email_verified ? claims.email : null;
      return { subject: claims.sub, verifiedEmail, name: claims.name };
    },
  };
}
