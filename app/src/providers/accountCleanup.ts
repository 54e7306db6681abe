import { cancelConfirmation } from '../components/ConfirmHost';
import { discardOutputFiles } from '../services/files/fileOutput';
import { hideToasts } from '../services/toast';
import { subscribeToAccountChange } from '../stores/sessionStore';

/** Removes a member's open prompts and exported files when their session ends. */
export function startAccountCleanup(): void {
  subscribeToAccountChange((previousUser) => {
    if (!previousUser) return;
    hideToasts();
    cancelConfirmation();
    discardOutputFiles().catch((error: unknown) =>
      console.warn('Exported files could not be deleted', error),
    );
  });
}
