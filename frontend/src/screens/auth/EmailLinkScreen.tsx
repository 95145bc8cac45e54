/** Redeems an email link. The route exists in every session state, so it outlives the sign-in. */
import { useEffect, type ReactElement } from 'react';

import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useRedeemEmailLink } from '../../hooks/useEmailLinks';
import { useHomeRouteName } from '../../hooks/useHomeRouteName';
import type { ScreenProps } from '../../navigation/types';
import { isConnectionError } from '../../services/ApiError';
import { getErrorMessage } from '../../services/errorMessages';
import { showToast } from '../../utils/toast';

const NEXT_ROUTE_NAMES = {
  'sign-in': null,
  'reset-password': 'SetPassword',
  'confirm-email': 'Profile',
} as const;

export default function EmailLinkScreen({
  navigation,
  route,
}: ScreenProps<'EmailLink'>): ReactElement {
  const { action, token } = route.params;
  const homeRouteName = useHomeRouteName();
  const { mutate: redeemLink, data: isRedeemed, error } = useRedeemEmailLink();

  useEffect(() => redeemLink({ action, token }), [redeemLink, action, token]);

  useEffect(() => {
    if (isRedeemed === undefined) return;
    if (isRedeemed && action === 'confirm-email') showToast('success', 'Email added');
    const nextRouteName = isRedeemed && NEXT_ROUTE_NAMES[action];
    const routes = [{ name: homeRouteName }];
    // An account without a membership has no Profile route.
    const hasNextRoute = nextRouteName && (nextRouteName !== 'Profile' || homeRouteName === 'Main');
    navigation.reset({ routes: hasNextRoute ? [...routes, { name: nextRouteName }] : routes });
  }, [isRedeemed, action, homeRouteName, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Email link" />
      {error ? (
        <EmptyState
          icon="unlink-outline"
          title="This link did not work"
          hint={getErrorMessage(error)}
          action={
            isConnectionError(error)
              ? { label: 'Try again', onPress: () => redeemLink({ action, token }) }
              : { label: 'Go back', onPress: () => navigation.goBack() }
          }
        />
      ) : (
        <EmptyState icon="link-outline" title="Checking your link…" />
      )}
    </Screen>
  );
}
