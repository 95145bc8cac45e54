/** A card of rows separated by dividers, with an optional title above it. */

import { Children, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import Card from './Card';
import Section from './Section';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

export default function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  const card = (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
