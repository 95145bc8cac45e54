/** The bottom sheet behind `Sheet`: presented on mount, and animated out by the library on unmount. */

import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';

interface SheetModalProps {
  hasFixedHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

const FIXED_SNAP_POINTS = ['90%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

export default function SheetModal({
  hasFixedHeight,
  onClose,
  children,
}: SheetModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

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
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.page,
  },
  handle: { width: 40, backgroundColor: tones.neutral.solid },
}));
