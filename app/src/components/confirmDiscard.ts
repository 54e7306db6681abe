import { i18n } from '../locales/i18n';
import { confirmAction } from './ConfirmHost';

/** Asks whether unsaved input may be discarded. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keepEditing'),
    destructive: true,
  });
}
