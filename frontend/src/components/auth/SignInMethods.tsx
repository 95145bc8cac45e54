/** The sign-in methods that both the server and this phone offer. */
import type { ReactElement } from 'react';

import type { AuthMethods } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGoogleSignIn } from '../../hooks/useSignIn';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import OrDivider from './OrDivider';
import PhoneNumberForm from './PhoneNumberForm';

interface SignInMethodsProps {
  methods: AuthMethods;
}

export default function SignInMethods({ methods }: SignInMethodsProps): ReactElement {
  const navigation = useAppNavigation();
  const googleMutation = useGoogleSignIn();
  const hasGoogle = useDevice().googleSignIn.isAvailable && methods.google;
  const hasOtherMethods = methods.email || hasGoogle;

  if (!methods.phone && !hasOtherMethods) {
    return (
      <Banner
        tone="warning"
        message="Sign-in has not been set up yet. Ask whoever runs Stepwell at your company."
      />
    );
  }
  return (
    <>
      {methods.phone && (
        <PhoneNumberForm onCodeSent={(sentCode) => navigation.navigate('PhoneCode', sentCode)} />
      )}
      {methods.phone && hasOtherMethods && <OrDivider />}
      {methods.email && (
        <Button
          variant="outline"
          icon="mail-outline"
          label="Continue with email"
          onPress={() => navigation.navigate('RequestEmailLink', { action: 'sign-in' })}
        />
      )}
      {hasGoogle && (
        <Button
          variant="outline"
          icon="logo-google"
          label="Continue with Google"
          isBusy={googleMutation.isPending}
          onPress={googleMutation.mutate}
        />
      )}
      <ErrorBanner error={googleMutation.error} />
    </>
  );
}
