/** The bottom sheet behind `Sheet`: presented on mount, and animated out by the library on unmount. */

import { BottomSheetBackdrop, BottomSheetHandle, BottomSheetModal } from '@gorhom/bottom-sheet';
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
  BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useSheetRegistration } from '../../hooks/useSheetStack';
import { RADIUS, SPACING } from '../../styles/tokens';
import AccessibilityLayer from './AccessibilityLayer';

interface SheetModalProps {
  hasFixedHeight: boolean;
  /** Called at the end of the opening animation. */
  onOpened: () => void;
  onClose: () => void;
  children: ReactNode;
}

const FIXED_SNAP_POINTS = ['90%'];

// The library exposes its handle and background as sliders that have no actions, and its backdrop
// stays reachable below another sheet. All three are hidden from screen readers.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />
    </View>
  );
}

function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export default function SheetModal({
  hasFixedHeight,
  onOpened,
  onClose,
  children,
}: SheetModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const sheetId = useSheetRegistration();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Subscribing once keeps the listeners in opening order, so Back closes the topmost sheet.
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, []);

  // The library also reports the end of the unmount animation, when another sheet may be open.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!hasFixedHeight}
      snapPoints={hasFixedHeight ? FIXED_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.sm}
      keyboardBehavior={hasFixedHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => {
        if (index === 0) onOpened();
      }}
      onDismiss={handleDismiss}
    >
      <AccessibilityLayer sheetId={sheetId} onAccessibilityEscape={onClose}>
        {children}
      </AccessibilityLayer>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.page,
  },
  handle: { width: 40, backgroundColor: tones.neutral.solid },
}));
