/** Tracks the open sheets in opening order. */

import { useEffect, useId, useSyncExternalStore } from 'react';

import { Observable } from '../utils/Observable';

class SheetStack extends Observable {
  sheetIds: readonly string[] = [];

  setSheetIds(sheetIds: readonly string[]): void {
    this.sheetIds = sheetIds;
    this.notifyListeners();
  }
}

const sheetStack = new SheetStack();

/** Keeps the calling component on the stack while it is mounted, and returns its sheet id. */
export function useSheetRegistration(): string {
  const sheetId = useId();
  useEffect(() => {
    sheetStack.setSheetIds([...sheetStack.sheetIds, sheetId]);
    return () => sheetStack.setSheetIds(sheetStack.sheetIds.filter((id) => id !== sheetId));
  }, [sheetId]);
  return sheetId;
}

/** An undefined `sheetId` denotes the navigator, which is on top while no sheet is open. */
export function useIsTopLayer(sheetId: string | undefined): boolean {
  return useSyncExternalStore(sheetStack.subscribe, () => sheetStack.sheetIds.at(-1) === sheetId);
}
