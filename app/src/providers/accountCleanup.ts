import { cancelConfirmation } from '../components/ConfirmHost';
import { discardOutputFiles } from '../services/files/fileOutput';
import { getInterruptedFormStorage } from '../services/storage/interruptedForm';
import { hideToasts } from '../services/toast';
import { subscribeToAccountChange } from '../stores/sessionStore';

/** Removes a member's open prompts, exported files and stored form input when their session ends. */
export function startAccountCleanup(): void {
  subscribeToAccountChange((previousUser) => {
    if (!previousUser) return;
    hideToasts();
    cancelConfirmation();
    discardOutputFiles().catch((error: unknown) =>
      console.warn('Exported files could not be deleted', error),
    );
    getInterruptedFormStorage(previousUser.id)
      .remove()
      .catch((error: unknown) => console.warn('Stored form input could not be deleted', error));
  });
}
