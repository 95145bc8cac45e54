/** Indents replies or an answer beside a vertical line. */

import type { ReactElement, ReactNode } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { SPACING } from '../../styles/tokens';
import Column from '../common/Column';

interface ReplyIndentProps {
  children: ReactNode;
}

export default function ReplyIndent({ children }: ReplyIndentProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.indent}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indent: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.border },
}));
