import { Activity, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useIsScreenCovered } from '../hooks/useIsScreenCovered';
import { showErrorToast } from '../services/toast';
import { ErrorBoundary } from './ErrorBoundary';

interface OverlayProps {
  /** Called when `children` throws. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Draws `children` above the navigator while the screen that renders it is focused. A portal is
 * outside that screen's error boundary, so it has its own.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const isScreenCovered = useIsScreenCovered();

  function closeAfterError(error: unknown): void {
    showErrorToast(error);
    onClose();
  }

  return (
    <Portal>
      <ErrorBoundary onError={closeAfterError}>
        <Activity mode={isScreenCovered ? 'hidden' : 'visible'}>{children}</Activity>
      </ErrorBoundary>
    </Portal>
  );
}
