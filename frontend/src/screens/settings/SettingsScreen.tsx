/** This phone's preferences, and sign-out. */

import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import PrivacyPolicyLink from '../../components/auth/PrivacyPolicyLink';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import type { SelectOption } from '../../components/common/selectOption';
import SettingsGroup from '../../components/common/SettingsGroup';
import SettingsRow from '../../components/common/SettingsRow';
import SignOutRow from '../../components/profile/SignOutRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { saveThemeMode, selectThemeMode } from '../../store/slices/settingsSlice';
import type { ThemeMode } from '../../styles/theme';

const THEME_OPTIONS: SelectOption<ThemeMode>[] = [
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
];

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector(selectThemeMode);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <SettingsGroup title="Appearance">
          {THEME_OPTIONS.map(({ value, label, icon }) => (
            <SettingsRow
              key={value}
              accessibilityRole="radio"
              aria-checked={value === themeMode}
              title={label}
              icon={icon}
              trailing={
                value === themeMode && <Icon name="checkmark-circle" size={24} tone="accent" />
              }
              onPress={() => void dispatch(saveThemeMode(value))}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title="This phone">
          <SettingsRow
            title="Sync"
            subtitle="Check that your work was sent"
            icon="cloud-upload-outline"
            onPress={() => navigation.navigate('Sync')}
          />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <SettingsRow
            title="Profile"
            subtitle="Name, phone, email and password"
            icon="person-outline"
            onPress={() => navigation.navigate('Profile')}
          />
          <SignOutRow />
        </SettingsGroup>
        <PrivacyPolicyLink />
        <AppText variant="caption" tone="secondary" align="center">
          Stepwell {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
