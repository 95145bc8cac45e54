/** The body of a form screen. Keeps the focused input and the footer above the keyboard. */

import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../styles/tokens';
import ScreenFooter from './ScreenFooter';

interface FormContentProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Distance kept below the caret, so that the input's error message is visible too. */
const CARET_BOTTOM_OFFSET = 48;

export default function FormContent({ footer, children }: FormContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.xl + (footer ? 0 : bottomInset);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
