/** A bottom sheet that renders its content only while presented; the library's mock is always open. */
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
  View as BottomSheetFooter,
  View as BottomSheetModalProvider,
  View as BottomSheetView,
} from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss?: () => void;
}

export function BottomSheetModal({ ref, children, onDismiss }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  const isDismissible = useRef(false);

  useImperativeHandle(ref, () => ({
    present: () => {
      isDismissible.current = true;
      setIsPresented(true);
    },
    dismiss: () => {
      if (!isDismissible.current) return;
      isDismissible.current = false;
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}

export const useBottomSheetInternal = () => null;
