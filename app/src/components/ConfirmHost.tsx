import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Columns } from './layout/Columns';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve(confirmed: boolean): void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

function answerConfirmation(confirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(confirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Answers the open question, if there is one, with no. */
export function cancelConfirmation(): void {
  answerConfirmation(false);
}

/** Asks the user a yes-or-no question. Closing the dialog answers no. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  return (
    <Sheet visible title={pending.title} onClose={cancelConfirmation}>
      <Text>{pending.message}</Text>
      <Columns className="pt-2">
        <Button
          variant="secondary"
          label={pending.cancelLabel ?? t('actions.cancel')}
          onPress={cancelConfirmation}
        />
        <Button
          variant={pending.destructive ? 'danger' : 'primary'}
          label={pending.confirmLabel}
          onPress={() => answerConfirmation(true)}
        />
      </Columns>
    </Sheet>
  );
}
