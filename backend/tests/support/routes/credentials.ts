/** Creates an account without a membership, and an unused secret for each sign-in route. */
import { getLatestLinkToken, requestPhoneCode } from '../signIn.js';
import type { TestServer } from '../testServer.js';

export async function createCredentials(server: TestServer) {
  const { createClient } = server;
  const phone = '+12025550123';
  const email = 'sam@example.com';
  const password = 'a long password';

  async function requestLinkToken(path: string, sessionToken?: string) {
    await createClient(sessionToken).post(path).send({ email }).expect(204);
    return getLatestLinkToken(server);
  }

  async function signIn(path: string, body: object): Promise<string> {
    return (await createClient().post(path).send(body).expect(200)).body.token;
  }

  const googleAccountToken = await signIn('/auth/google', { idToken: 'id-token' });
  const emailAccountToken = await signIn('/auth/email/verify', {
    token: await requestLinkToken('/auth/email/start'),
  });
  await createClient(emailAccountToken).put('/me/password').send({ password }).expect(204);
  return {
    phone,
    email,
    password,
    googleAccountToken,
    emailAccountToken,
    code: await requestPhoneCode(server, phone),
    signInLinkToken: await requestLinkToken('/auth/email/start'),
    confirmationLinkToken: await requestLinkToken('/me/email/start', googleAccountToken),
  };
}

export type Credentials = Awaited<ReturnType<typeof createCredentials>>;
