import { i18n } from '../../locales/i18n';
import { showErrorToast, showToast } from '../../services/toast';
import type { Logbook } from './sync/logbook';

export function restoreDive(logbook: Logbook, id: string): void {
  logbook
    .restoreDives([id])
    .then(() => showToast(i18n.t('logbook:deleted.restored')))
    .catch(showErrorToast);
}

/** Deletes without a question, because the toast and "Recently deleted" can both undo it. */
export async function deleteDive(logbook: Logbook, id: string): Promise<void> {
  await logbook.deleteDives([id]);
  showToast(i18n.t('logbook:deleted.toast'), {
    label: i18n.t('actions.undo'),
    onPress: () => restoreDive(logbook, id),
  });
}
