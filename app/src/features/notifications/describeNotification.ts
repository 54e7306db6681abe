import type { Notification } from '@sumbi/core/notifications/endpoints';
import { i18n } from '../../locales/i18n';

/** Returns the notification as one sentence in the reader's language. */
export function describeNotification({ kind, actor, subjectName }: Notification): string {
  const values = { ns: 'notifications', actor: actor?.displayName, subject: subjectName } as const;
  if (kind === 'booking_cancelled' && actor) return i18n.t('cancelledByGuest', values);
  if (kind === 'dive_offer' && !actor) return i18n.t('offeredByResort', values);
  return i18n.t(`kinds.${kind}`, values);
}
