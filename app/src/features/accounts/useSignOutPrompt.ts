import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmHost';
import { showErrorToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { useLogbookState } from '../logbook/useLogbook';
import { signOut } from './useAccountSync';

/** Returns the number of dives whose latest version exists only on this device. */
export function useUnsyncedDiveCount(): number {
  const { divesById } = useLogbookState();
  return [...divesById.values()].filter((dive) => dive.syncState !== 'synced').length;
}

/** Returns a function that signs out after asking. */
export function useSignOutPrompt(): () => Promise<void> {
  const { t } = useTranslation('accounts');
  const count = useUnsyncedDiveCount();
  const lacksAddress = useCurrentUser()?.email === null;
  const message = count > 0 ? t('signOut.unsyncedDives', { count }) : t('signOut.message');
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: lacksAddress ? t('signOut.noAddress') : message,
      destructive: lacksAddress,
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut().catch(showErrorToast);
  };
}
