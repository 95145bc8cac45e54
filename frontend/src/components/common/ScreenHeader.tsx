/** The gradient header: menu or back button, title, actions, and content such as a stat strip. */

import {
  DrawerActions,
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has the menu button and a large title; `stack` has the back button. */
  variant?: 'tab' | 'stack';
  /** `IconButton`s with the `header` variant. */
  actions?: ReactNode;
  children?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { header } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // `canGoBack` would also be true for the first screen while another is pushed above it.
  const { key: routeKey } = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === routeKey);

  return (
    <LinearGradient
      colors={header.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
    >
      {isFocused && <StatusBar style={header.statusBarStyle} />}
      <View style={styles.toolbar}>
        {variant === 'tab' && (
          <IconButton
            variant="header"
            icon="menu"
            label="Open menu"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        {variant === 'stack' && !isFirstRoute && (
          <IconButton
            variant="header"
            icon="arrow-back"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <AppText
            accessibilityRole="header"
            variant={variant === 'tab' ? 'display' : 'heading'}
            color={header.foreground}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="bodySmall"
              color={header.foreground}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  titles: { flex: 1, paddingHorizontal: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
