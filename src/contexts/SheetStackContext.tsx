import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { useRequiredContext } from './useRequiredContext';

/** The ids of the visible sheets, from the bottom one to the top one. */
const SheetStackContext = createContext<
  [string[], Dispatch<SetStateAction<string[]>>] | undefined
>(undefined);

export function SheetStackProvider({ children }: PropsWithChildren) {
  return (
    <SheetStackContext value={useState<string[]>([])}>
      {children}
    </SheetStackContext>
  );
}

export function useHasVisibleSheet(): boolean {
  const [sheetIds] = useRequiredContext(SheetStackContext, 'SheetStackContext');
  return sheetIds.length > 0;
}

/** Keeps the calling sheet on the stack while `isVisible`, and returns whether it is the top one. */
export function useIsTopSheet(isVisible: boolean): boolean {
  const [sheetIds, setSheetIds] = useRequiredContext(
    SheetStackContext,
    'SheetStackContext',
  );
  const sheetId = useId();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [isVisible, sheetId, setSheetIds]);

  return sheetIds.at(-1) === sheetId;
}
