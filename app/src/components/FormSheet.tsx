import {
  createContext,
  useContext,
  useEffect,
  useState,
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
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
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
  useEffect(() => reportUnsavedInput?.(hasUnsavedInput), [reportUnsavedInput, hasUnsavedInput]);
}
