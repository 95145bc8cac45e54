/** Material-style tabs below the header. They scroll when the labels do not fit. */

import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import PressableScale from './PressableScale';

interface TopTabsProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** VoiceOver has a trait only for `tabbar`, and Android rejects that role. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export default function TopTabs<Value extends string | number>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} accessibilityRole={TAB_LIST_ROLE} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <PressableScale
              key={tab.value}
              accessibilityRole="tab"
              accessibilityLabel={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                tone={isSelected ? 'accent' : 'secondary'}
                weight={isSelected ? '600' : '500'}
              >
                {tab.label}
              </AppText>
            </PressableScale>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: tones.accent.text },
}));
