/** The account's phone, email and password. A missing one can be added if the server offers it. */
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentAccount } from '../../hooks/useSession';
import { useAuthMethods } from '../../hooks/useSignIn';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';

export default function SignInDetails(): ReactElement {
  const navigation = useAppNavigation();
  const { formattedPhone: phone, email, hasPassword } = useCurrentAccount();
  const { data: methods } = useAuthMethods();

  return (
    <SettingsGroup title="Sign-in">
      {phone !== null && <SettingsRow title="Phone number" subtitle={phone} icon="call-outline" />}
      {phone === null && methods?.phone && (
        <SettingsRow
          title="Add phone number"
          subtitle="Sign in with a code by text message"
          icon="call-outline"
          onPress={() => navigation.navigate('AddPhone')}
        />
      )}
      {email !== null && <SettingsRow title="Email" subtitle={email} icon="mail-outline" />}
      {email === null && methods?.email && (
        <SettingsRow
          title="Add email"
          subtitle="Sign in with a link or a password"
          icon="mail-outline"
          onPress={() => navigation.navigate('RequestEmailLink', { action: 'confirm-email' })}
        />
      )}
      {email !== null && methods?.email && (
        <SettingsRow
          title={hasPassword ? 'Change password' : 'Set password'}
          icon="lock-closed-outline"
          onPress={() => navigation.navigate('SetPassword')}
        />
      )}
    </SettingsGroup>
  );
}
