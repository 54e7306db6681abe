import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { confirmDiscard } from './confirmDiscard';
import { Sheet } from './Sheet';

const UnsavedInputContext = createContext<((hasUnsavedInput: boolean) => void) | null>(null);

interface FormSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that is open while it is mounted, and asks before it discards its form's input. */
export function FormSheet({ title, onClose, children }: FormSheetProps): ReactElement {
  const hasUnsavedInput = useRef(false);
  const setHasUnsavedInput = useCallback((value: boolean) => {
    hasUnsavedInput.current = value;
  }, []);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput.current || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={title} onClose={requestClose}>
      <UnsavedInputContext value={setHasUnsavedInput}>{children}</UnsavedInputContext>
    </Sheet>
  );
}

/** Reports the form's state to the surrounding FormSheet. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const reportUnsavedInput = useContext(UnsavedInputContext);
  // A layout effect, so that a form that has crashed no longer counts as unsaved input.
  useLayoutEffect(() => {
    reportUnsavedInput?.(hasUnsavedInput);
    return () => reportUnsavedInput?.(false);
  }, [reportUnsavedInput, hasUnsavedInput]);
}
