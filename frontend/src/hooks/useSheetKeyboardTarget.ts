/**
 * Reports a text input's focus to the enclosing bottom sheet, which rises with the keyboard only
 * while it has a target. This is the library's way to integrate a custom input.
 */

import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';

/** `focusedTarget` is the input's native tag while it is focused. Does nothing outside a sheet. */
export function useSheetKeyboardTarget(focusedTarget: number | null): void {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  useEffect(() => {
    if (!keyboardState || focusedTarget === null) return;
    keyboardState.set((state) => ({ ...state, target: focusedTarget }));
    return () => {
      keyboardState.set((state) =>
        state.target === focusedTarget ? { ...state, target: undefined } : state,
      );
    };
  }, [keyboardState, focusedTarget]);
}
