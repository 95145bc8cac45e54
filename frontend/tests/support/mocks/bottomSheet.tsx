/**
 * A bottom sheet that renders its content only while presented, and in its provider's portal. The
 * library's mock is always open and renders inline.
 */
import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type Ref,
  type SetStateAction,
} from 'react';

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
  View as BottomSheetFooter,
  View as BottomSheetView,
} from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss?: () => void;
}

type PortalContents = Record<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<PortalContents>> | null>(null);

export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const [contents, setContents] = useState<PortalContents>({});
  return (
    <PortalContext value={setContents}>
      {children}
      {Object.entries(contents).map(([portalId, content]) => (
        <Fragment key={portalId}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

/** Renders inline in a test that has no provider. */
function Portal({ children }: { children: ReactNode }) {
  const setContents = useContext(PortalContext);
  const portalId = useId();
  useEffect(() => {
    setContents?.((contents) => ({ ...contents, [portalId]: children }));
    return () => setContents?.((contents) => ({ ...contents, [portalId]: null }));
  }, [setContents, portalId, children]);
  return setContents ? null : children;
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

  return isPresented ? <Portal>{children}</Portal> : null;
}

export const useBottomSheetInternal = () => null;
