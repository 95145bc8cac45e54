/** The settings row that signs out. */
import type { ReactElement } from 'react';

import { useSignOut } from '../../hooks/useSignOut';
import SettingsRow from '../common/SettingsRow';

export default function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  return (
    <SettingsRow
      title="Sign out"
      icon="log-out-outline"
      tone="neutral"
      trailing={false}
      onPress={() => void signOut()}
    />
  );
}
