/**
 * A modal bottom sheet. Its content is mounted only while `isOpen`, and is rendered in a portal
 * below the app's providers, so it cannot read a context that the screen provides.
 *
 * Keep a text input's value in state inside the content. The portal delivers props one render late,
 * and React Native then writes the previous text back to the input, which moves the caret.
 */

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../context/DeviceContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import IconButton from './IconButton';
import Row from './Row';
import RowText from './RowText';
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

const MIN_HEADER_HEIGHT = MIN_TARGET_SIZE + SPACING.md;

export default function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  variant = 'content',
  children,
}: SheetProps): ReactElement | null {
  const { screenReader } = useDevice();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<Text>(null);
  const [headerHeight, setHeaderHeight] = useState(MIN_HEADER_HEIGHT);
  // A sheet is drawn above the navigator, so it would cover a screen opened from it or by a push.
  const isScreenFocused = useIsScreenFocused();
  if (!isOpen || !isScreenFocused) return null;

  // The sheet takes its height from the scroll content, so the header overlays the top padding.
  const bodyStyle = [
    styles.body,
    { paddingTop: headerHeight, paddingBottom: insets.bottom + SPACING.lg },
  ];

  function focusTitle(): void {
    if (titleRef.current) screenReader.moveFocus(titleRef.current);
  }

  return (
    <SheetModal hasFixedHeight={variant === 'list'} onOpened={focusTitle} onClose={onClose}>
      <Row
        style={styles.header}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <RowText
          ref={titleRef}
          accessibilityRole="header"
          variant="heading"
          title={title}
          subtitle={subtitle}
        />
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {variant === 'list' ? (
        <View style={[styles.fill, bodyStyle]}>{children}</View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={bodyStyle}>{children}</View>
        </BottomSheetScrollView>
      )}
    </SheetModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.page,
  },
}));
