/** The sign-in methods that this server's integrations turn on. */
import { ApiError } from '../../errors.js';
import type { AuthMethods } from '../../schemas/auth.js';
import type { Dependencies } from '../context.js';

export function getAuthMethods({ integrations }: Dependencies): AuthMethods {
  return {
    phone: integrations.smsSender !== undefined,
    email: integrations.emailSender !== undefined,
    google: integrations.googleTokenVerifier !== undefined,
  };
}

export function createMethodDisabledError(method: keyof AuthMethods): ApiError {
  return new ApiError('SIGN_IN_METHOD_DISABLED', `sign-in method ${method} is not configured`);
}
