/** The first screen of a signed-out user. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PrivacyPolicyLink from '../../components/auth/PrivacyPolicyLink';
import SignInHeader from '../../components/auth/SignInHeader';
import SignInMethods from '../../components/auth/SignInMethods';
import Banner from '../../components/common/Banner';
import ErrorBanner from '../../components/common/ErrorBanner';
import FormContent from '../../components/common/FormContent';
import Skeleton from '../../components/common/Skeleton';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { useSignOutNotice } from '../../hooks/useSession';
import { useAuthMethods } from '../../hooks/useSignIn';
import { mixColors } from '../../utils/color';

export default function SignInScreen(): ReactElement {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const notice = useSignOutNotice();
  const { data: methods, error, isPending, refetch } = useAuthMethods();

  return (
    <LinearGradient
      colors={[mixColors(colors.page, tones.accent.solid, 0.25), colors.page]}
      locations={[0, 0.45]}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <FormContent>
        <SignInHeader />
        {notice ? <Banner tone="warning" message={notice} /> : null}
        {isPending && <Skeleton shape="field" variant="inline" rowCount={3} />}
        {methods ? (
          <SignInMethods methods={methods} />
        ) : (
          <ErrorBanner error={error} onRetry={() => void refetch()} />
        )}
        <PrivacyPolicyLink />
      </FormContent>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
