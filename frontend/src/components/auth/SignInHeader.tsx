/** The mark, name and purpose of the app, above the sign-in form. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import BrandMark from '../common/BrandMark';
import Column from '../common/Column';

export default function SignInHeader(): ReactElement {
  return (
    <Column align="center" gap="sm" style={styles.header}>
      <BrandMark size={80} />
      <AppText accessibilityRole="header" variant="display">
        Stepwell
      </AppText>
      <AppText tone="secondary" align="center">
        Your tasks, checklists and results,{'\n'}with or without signal.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
