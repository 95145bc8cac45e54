/** Waits for an email link to be opened, and accepts a pasted one. */
import { useState, type ReactElement } from 'react';

import ResendButton from '../../components/auth/ResendButton';
import EmptyState from '../../components/common/EmptyState';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TextField from '../../components/common/TextField';
import { useSendEmailLink } from '../../hooks/useEmailLinks';
import type { ScreenProps } from '../../navigation/types';
import { parseEmailLink } from '../../utils/emailLinks';

export default function EmailSentScreen({
  navigation,
  route,
}: ScreenProps<'EmailSent'>): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const resendMutation = useSendEmailLink();

  function handleChangeText(text: string): void {
    const link = parseEmailLink(text);
    setPastedText(link ? '' : text);
    if (link) navigation.navigate('EmailLink', link);
  }

  return (
    <Screen>
      <ScreenHeader title="Link sent" />
      <FormContent>
        <EmptyState
          icon="mail-unread-outline"
          title="Check your email"
          hint={`We sent a link to ${route.params.email}. Open it on this phone within 15 minutes.`}
        />
        <TextField
          label="Or paste the link here"
          icon="link-outline"
          value={pastedText}
          onChangeText={handleChangeText}
          error={pastedText ? 'Paste the whole link from the email.' : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ResendButton label="Send a new link" mutation={resendMutation} input={route.params} />
      </FormContent>
    </Screen>
  );
}
