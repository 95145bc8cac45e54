/** The drawer: the workspace, the menu of the member's app role, Settings and the member card. */

import { useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/common/AppText';
import Avatar from '../components/common/Avatar';
import BrandMark from '../components/common/BrandMark';
import Column from '../components/common/Column';
import ListCard from '../components/common/ListCard';
import Row from '../components/common/Row';
import DrawerRow from '../components/navigation/DrawerRow';
import { useTheme } from '../context/WorkspaceThemeContext';
import { createStylesHook } from '../hooks/createStylesHook';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCurrentMember, useCurrentWorkspace } from '../hooks/useSession';
import { SPACING } from '../styles/tokens';
import { APP_ROLE_LABELS } from '../utils/appRoles';
import { getDrawerSections } from './drawerMenu';
import type { MenuRouteName } from './types';

interface DrawerContentProps {
  onClose: () => void;
}

export default function DrawerContent({ onClose }: DrawerContentProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const workspace = useCurrentWorkspace();
  const isOpen = useDrawerStatus() === 'open';

  function openRoute(route: MenuRouteName): void {
    onClose();
    navigation.dispatch(CommonActions.navigate(route));
  }

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isOpen && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <Row gap="md" style={styles.header}>
        <BrandMark />
        <Column flex={1} gap="none">
          <AppText variant="heading" numberOfLines={2}>
            {workspace.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            Stepwell
          </AppText>
        </Column>
      </Row>
      <ScrollView persistentScrollbar contentContainerStyle={styles.menu}>
        <DrawerRow label="Home" icon="home-outline" isSelected onPress={onClose} />
        {getDrawerSections(member.appRole).map(({ title, items }) => (
          <View key={title}>
            <AppText
              accessibilityRole="header"
              variant="overline"
              tone="secondary"
              style={styles.sectionTitle}
            >
              {title}
            </AppText>
            {items.map(({ label, icon, route }) => (
              <DrawerRow key={route} label={label} icon={icon} onPress={() => openRoute(route)} />
            ))}
          </View>
        ))}
        <Column gap="xs" style={styles.footer}>
          <DrawerRow
            label="Settings"
            icon="settings-outline"
            onPress={() => openRoute('Settings')}
          />
          <ListCard
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={APP_ROLE_LABELS[member.appRole]}
            accessibilityLabel={`Profile, ${member.displayName}`}
            onPress={() => openRoute('Profile')}
          />
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  drawer: { flex: 1 },
  header: { padding: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  menu: { flexGrow: 1, padding: SPACING.md },
  sectionTitle: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  // It scrolls with the menu. Pinned, it would hide the Team and Admin sections on a small phone.
  footer: { marginTop: 'auto' },
}));
