/** Sign-in, joining or creating a workspace, and Profile. */
import { extractSmsCode } from '../../support/server/serverOutput';
import type { Preview } from '../Preview';

const NEW_PHONE = '+447700900123';

async function captureEmailSignIn(preview: Preview) {
  await preview.openApp(null);
  await preview.pressButton('Continue with email');
  await preview.fillField('Email', 'sam@example.com');
  await preview.saveScreenshots('email');
  await preview.pressButton('Use a password');
  await preview.fillField('Password', 'wrong password');
  await preview.pressButton('Sign in');
  await preview.saveScreenshots('password');
  await preview.pressButton('Back');
  await preview.pressButton('Send link');
  await preview.saveScreenshots('email-sent');
  const linkField = preview.page.getByLabel('Or paste the link here');
  await linkField.fill(`stepwell://email-link?action=sign-in&token=${'0'.repeat(64)}`);
  await preview.saveScreenshots('email-link-expired');
  await preview.pressButton('Go back');
  await linkField.fill(await preview.server.waitForServerLine('Email to sam@example.com:'));
}

async function captureAddPhone(preview: Preview) {
  const { api } = await preview.server.getSession('admin');
  await preview.fillField('Invite code', (await api.post('/invites', {})).data.code);
  await preview.pressButton('Join');
  await preview.pressButton('Open menu');
  await preview.pressButton(/^Profile,/);
  await preview.saveScreenshots('profile-without-phone');
  await preview.pressButton('Add phone number');
  await preview.saveScreenshots('add-phone');
  await preview.pressButton('Back');
  await preview.pressButton('Delete account');
  await preview.pressButton('Delete account');
  await preview.page.getByRole('button', { name: 'Send code' }).waitFor();
}

async function captureNewWorkspace(preview: Preview) {
  await preview.openApp(null);
  await preview.fillField('Phone number', '07700 900123');
  await preview.saveScreenshots('sign-in');
  await preview.pressButton('Country');
  await preview.saveScreenshots('country');
  await preview.pressButton('Close');
  await preview.pressButton('Send code');
  await preview.fillField('6-digit code', '204');
  await preview.saveScreenshots('code');
  const smsText = await preview.server.waitForServerLine(`SMS to ${NEW_PHONE}:`);
  await preview.page.getByLabel('6-digit code').fill(extractSmsCode(smsText));
  await preview.page.getByLabel('Invite code').waitFor();
  await preview.saveScreenshots('join-workspace');
  await preview.pressButton('Create workspace');
  await preview.fillField('Workspace name', 'North Depot');
  await preview.fillField('Contact email', 'office@example.com');
  await preview.saveScreenshots('create-workspace');
  await preview.pressButton('Time zone');
  await preview.saveScreenshots('time-zone');
  await preview.pressButton('Close');
  await preview.pressButton('Create');
  await preview.pressButton('Open menu');
  await preview.pressButton(/^Profile,/);
  await preview.pressButton('Leave workspace');
  await preview.pressButton('Leave workspace');
  await preview.saveScreenshots('delete-workspace');
}

export default async function captureAccounts(preview: Preview) {
  await captureEmailSignIn(preview);
  await captureAddPhone(preview);
  await captureNewWorkspace(preview);
  await preview.openApp('admin');
  await preview.pressButton('Open menu');
  await preview.pressButton(/^Profile,/);
  await preview.saveScreenshots('profile');
  await preview.pressButton(/^Change name,/);
  await preview.saveScreenshots('name');
  await preview.pressButton('Close');
  await preview.pressButton('Change password');
  await preview.saveScreenshots('set-password');
}
