import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmHost';
import { showErrorToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { useUnsyncedDives } from '../logbook/useUnsyncedDives';
import { signOut } from './sessionRevocation';

/** Returns a function that signs out after asking. */
export function useSignOutPrompt(): () => Promise<void> {
  const { t } = useTranslation('accounts');
  const count = useUnsyncedDives().length;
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
