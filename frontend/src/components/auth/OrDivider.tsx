/** Separates the phone form from the other sign-in methods. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import AppText from '../common/AppText';
import Row from '../common/Row';

export default function OrDivider(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.line} />
      <AppText tone="secondary">or</AppText>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
