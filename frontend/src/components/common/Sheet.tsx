/**
 * A modal bottom sheet. Its content is mounted only while `isOpen`, and is rendered in a portal
 * below the app's providers, so it cannot read a context that the screen provides.
 */

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import SheetModal from './SheetModal';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `content` fits and scrolls its children. `list` is tall, for a child `BottomSheetFlatList`. */
  variant?: 'content' | 'list';
  children: ReactNode;
}

export default function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  variant = 'content',
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  const isList = variant === 'list';
  const body = (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[
        styles.body,
        isList && styles.listBody,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <Row style={styles.header}>
        <Column flex={1} gap="none">
          <AppText accessibilityRole="header" variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="bodySmall" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {children}
    </View>
  );

  return (
    <SheetModal hasFixedHeight={isList} onClose={onClose}>
      {isList ? (
        body
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>
      )}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  listBody: { flex: 1 },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
});
