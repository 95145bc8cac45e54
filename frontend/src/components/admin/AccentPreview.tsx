/** A header, a progress bar and buttons in the enclosing theme. It is a picture, not a control. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

function ignorePress(): undefined {
  return undefined;
}

export default function AccentPreview(): ReactElement {
  const { header } = useTheme();
  const workspace = useCurrentWorkspace();
  return (
    <View aria-hidden style={styles.preview}>
      <Card style={styles.card}>
        <LinearGradient
          colors={header.gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.section}
        >
          <AppText variant="heading" color={header.foreground} numberOfLines={1}>
            {workspace.name}
          </AppText>
        </LinearGradient>
        <Column style={styles.section}>
          <ProgressBar label="Checklist" fraction={0.6} valueLabel="3 of 5" />
          <Row>
            <Button
              variant="secondary"
              size="small"
              label="Delegate"
              onPress={ignorePress}
              style={styles.button}
            />
            <Button size="small" label="Submit" onPress={ignorePress} style={styles.button} />
          </Row>
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: 'none' },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  section: { padding: SPACING.lg },
  button: { flex: 1 },
});
