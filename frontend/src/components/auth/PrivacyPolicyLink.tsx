/** Opens the privacy policy in the browser. Renders nothing in a build that has none. */
import { openURL } from 'expo-linking';
import { use, type ReactElement } from 'react';

import { PrivacyPolicyContext } from '../../context/PrivacyPolicyContext';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

export default function PrivacyPolicyLink(): ReactElement | null {
  const url = use(PrivacyPolicyContext);
  if (!url) return null;
  return (
    <Button
      variant="ghost"
      size="small"
      label="Privacy policy"
      onPress={() =>
        void openURL(url).catch(() => showToast('error', 'Could not open the page', url))
      }
    />
  );
}
