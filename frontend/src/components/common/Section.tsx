/** A titled group of content on a screen, with an optional action beside the title. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import type { ButtonAction } from './Button';
import Column from './Column';
import Row from './Row';

interface SectionProps {
  title: string;
  /** Short text at the end of the title row, such as a count. */
  detail?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** "KPIs" and "SOPs" keep their lower-case s. */
const PLURAL_ACRONYM_PATTERN = /^[A-Z]+s$/;

export default function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row>
        <AppText
          accessibilityRole="header"
          variant="overline"
          tone="secondary"
          style={[styles.title, PLURAL_ACRONYM_PATTERN.test(title) && styles.acronym]}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        ) : null}
        {action && <Button variant="ghost" size="small" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.sm },
  title: { flex: 1 },
  acronym: { textTransform: 'none' },
  // The touch target overflows the row, so that titles align with and without an action.
  action: { marginVertical: -SPACING.lg, marginRight: -SPACING.md },
});
