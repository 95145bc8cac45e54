/** The sign-in methods and their failures, against the real server. */
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import * as authService from '../../src/services/authService';
import {
  generateEmail,
  openProfile,
  requestPhoneCode,
  verifyNewPhone,
} from '../support/accountFlows';
import { createFakeDevice } from '../support/device/fakeDevice';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp, signInAs } from '../support/renderApp';
import { getApiUrl, readEmailLink } from '../support/server/testServer';
import { createTestWorkspace, generatePhone } from '../support/workspace';

async function requestSignInLink(email: string) {
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send link');
  await screen.findByText('Check your email');
}

/** Opens the emailed link's page, and returns the address of its button. */
async function readDeepLink(email: string) {
  const path = /\/auth\/.+/.exec(await readEmailLink(email))![0];
  const { data: page } = await axios.get<string>(path, {
    baseURL: await getApiUrl(),
    headers: { Connection: 'close' },
  });
  return /stepwell:[^"]+/.exec(page)![0];
}

function formatUsPhone(phone: string) {
  return phone.replace(/(\d{3})(\d{3})(\d{4})$/, ' $1 $2 $3');
}

function openDeepLink(url: string) {
  const [, handleUrl] = jest.mocked(Linking).addEventListener.mock.lastCall!;
  act(() => {
    handleUrl({ url });
  });
}

describe('phone', () => {
  it('sends the code to the picked country', async () => {
    const phone = generatePhone();
    await renderApp();
    await pressButton('Country');
    await fillField('Search', 'united states');
    await pressControl('radio', 'United States (+1)');
    await fillField('Phone number', phone.slice(2));
    await pressButton('Send code');

    expect(await screen.findByText(formatUsPhone(phone))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Send a new code in \d+ s$/ })).toBeDisabled();
  });

  it('shows a countdown after the third wrong code', async () => {
    await renderApp();
    const code = await requestPhoneCode(generatePhone());
    const wrongCodes = ['111111', '222222', '333333', '444444'].filter((other) => other !== code);
    for (const wrongCode of wrongCodes.slice(0, 3)) {
      await fillField('6-digit code', '');
      await fillField('6-digit code', wrongCode);
      await screen.findByText(/That code is not right/);
    }

    expect(await screen.findByRole('button', { name: /^Try again in \d+ s$/ })).toBeDisabled();
  });

  it('keeps the number for a retry while the server is unreachable', async () => {
    const { proxy } = await renderApp();
    await fillField('Phone number', generatePhone());
    proxy.setReachable(false);
    await pressButton('Send code');
    await screen.findByText(/No connection/);

    proxy.setReachable(true);
    await pressButton('Send code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('email', () => {
  it('signs in from a deep link while the app is open', async () => {
    const email = generateEmail();
    await renderApp();
    await requestSignInLink(email);

    openDeepLink(await readDeepLink(email));

    expect(await screen.findByText(`Signed in with ${email}`)).toBeOnTheScreen();
  });

  it('signs in from a deep link on a cold start', async () => {
    const email = generateEmail();
    const app = await renderApp();
    await requestSignInLink(email);

    jest.mocked(Linking).getInitialURL.mockResolvedValueOnce(await readDeepLink(email));
    await restartApp(app);

    expect(await screen.findByText(`Signed in with ${email}`)).toBeOnTheScreen();
  });

  it('returns to sign-in from an invalid link on a cold start', async () => {
    jest
      .mocked(Linking)
      .getInitialURL.mockResolvedValueOnce('stepwell://email-link?action=sign-in&token=00');
    await renderApp();
    await screen.findByText(/expired or was already used/);

    await pressButton('Go back');

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });

  it('keeps the session when a signed-in member declines a sign-in link', async () => {
    const { employee } = await createTestWorkspace();
    const { device, proxy } = await signInAs(employee);
    await screen.findByText('No tasks yet');
    device.dialogs.confirm.mockResolvedValueOnce(false);

    openDeepLink('stepwell://email-link?action=sign-in&token=00');

    await screen.findByText('No tasks yet');
    expect(device.dialogs.confirm).toHaveBeenCalled();
    expect(proxy.requests.map(({ path }) => path)).not.toContain('/auth/email/verify');
  });

  it('switches accounts when a signed-in member accepts a sign-in link', async () => {
    const email = generateEmail();
    const { employee } = await createTestWorkspace();
    await signInAs(employee);
    await screen.findByText('No tasks yet');
    await employee.api.post('/auth/email/start', { email });

    openDeepLink(await readDeepLink(email));

    expect(await screen.findByText(`Signed in with ${email}`)).toBeOnTheScreen();
  });

  it('sets a password through a pasted reset link, and signs in with it', async () => {
    const email = generateEmail();
    await renderApp();
    await pressButton('Continue with email');
    await fillField('Email', email);
    await pressButton('Use a password');
    await pressButton('Forgot password?');
    await pressButton('Send link');
    await fillField('Or paste the link here', await readEmailLink(email));
    await fillField('New password', 'forklift battery');
    await pressButton('Save password');
    await pressButton('Sign out');

    await pressButton('Continue with email');
    await pressButton('Use a password');
    await fillField('Email', email);
    await fillField('Password', 'forklift battery');
    await pressButton('Sign in');

    expect(await screen.findByText(`Signed in with ${email}`)).toBeOnTheScreen();
  });
});

describe('a member who joined with an email address', () => {
  async function joinByEmail() {
    const email = generateEmail();
    const { admin } = await createTestWorkspace();
    await renderApp();
    await requestSignInLink(email);
    openDeepLink(await readDeepLink(email));
    await fillField('Invite code', (await admin.api.post('/invites', {})).data.code);
    await pressButton('Join');
    await screen.findByText('No tasks yet');
    return { admin, email };
  }

  it('adds a phone number in Profile', async () => {
    const phone = generatePhone();
    await joinByEmail();
    await openProfile();
    await pressButton('Add phone number');
    await verifyNewPhone(phone);

    await screen.findByRole('button', { name: 'Leave workspace' });
    expect(screen.getByText(formatUsPhone(phone))).toBeOnTheScreen();
  });

  it('opens the password form from a reset link on a cold start', async () => {
    const { admin, email } = await joinByEmail();
    await admin.api.post('/auth/email/start', { email, action: 'reset-password' });
    await waitFor(async () => expect(await readEmailLink(email)).toContain('reset-password'));

    jest.mocked(Linking).getInitialURL.mockResolvedValueOnce(await readDeepLink(email));
    await renderApp();

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });
});

describe('Google', () => {
  it('is hidden when the server has not configured it', async () => {
    await renderApp();
    await screen.findByLabelText('Phone number');

    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  // The shared server has no Google client id. The server's own tests verify real tokens.
  it("exchanges the device's ID token for a session", async () => {
    const { employee } = await createTestWorkspace();
    jest
      .spyOn(authService, 'getAuthMethods')
      .mockResolvedValueOnce({ phone: false, email: false, google: true });
    const signInWithGoogle = jest
      .spyOn(authService, 'signInWithGoogle')
      .mockResolvedValueOnce({ token: employee.token });
    const { device } = await renderApp();
    device.googleSignIn.requestIdToken.mockResolvedValueOnce('id-token');

    await pressButton('Continue with Google');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
    expect(signInWithGoogle).toHaveBeenCalledWith(expect.anything(), 'id-token');
  });

  it('reports a rejection of the native SDK, and suggests another method', async () => {
    jest
      .spyOn(authService, 'getAuthMethods')
      .mockResolvedValueOnce({ phone: true, email: false, google: true });
    const { device } = await renderApp();
    const error = new Error('DEVELOPER_ERROR');
    device.googleSignIn.requestIdToken.mockRejectedValueOnce(error);
    device.crashReporter.reportError.mockReturnValueOnce();

    await pressButton('Continue with Google');

    expect(await screen.findByText('Try again, or sign in another way.')).toBeOnTheScreen();
    expect(device.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});

it("asks for a new workspace's time zone when the server refuses the phone's", async () => {
  const device = createFakeDevice();
  device.getLocale.mockReturnValue({ ...device.getLocale(), timeZone: 'GMT+05:30' });
  await renderApp(device);
  await verifyNewPhone(generatePhone());
  await pressButton('Create workspace');
  await fillField('Workspace name', 'North Depot');
  await fillField('Contact email', 'office@example.com');
  await pressButton('Create');

  await pressButton('Time zone');
  await fillField('Search', 'kolkata');
  await pressControl('radio', 'Asia/Kolkata');
  await pressButton('Create');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
});
