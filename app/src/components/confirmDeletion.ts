import { i18n } from '../locales/i18n';
import { confirmAction } from './ConfirmHost';

/** Asks whether an item may be deleted. */
export function confirmDeletion(title: string, message: string): Promise<boolean> {
  return confirmAction({
    title,
    message,
    confirmLabel: i18n.t('actions.delete'),
    destructive: true,
  });
}
