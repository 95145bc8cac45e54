/** Steps through the sign-in, Profile and Admin screens. */
import { randomUUID } from 'node:crypto';

import { fillField, openMenuItem, pressButton } from './interactions';
import { readSmsCode } from './server/testServer';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function requestPhoneCode(phone: string) {
  await fillField('Phone number', phone);
  await pressButton('Send code');
  return readSmsCode(phone);
}

/** `phone` must not have received a code before. */
export async function verifyNewPhone(phone: string) {
  await fillField('6-digit code', await requestPhoneCode(phone));
}

export async function openProfile() {
  await openMenuItem(/^Profile,/);
}

export async function openAdminRow(title: string) {
  await openMenuItem('Admin area');
  await pressButton(title);
}
