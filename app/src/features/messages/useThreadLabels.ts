import type { Thread } from '@sumbi/core/messages/endpoints';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';

interface ThreadLabels {
  /** The other member or the resort. */
  title: string;
  /** The member's handle, or the booking that the thread is about. */
  subtitle: string;
}

export function useThreadLabels(thread: Thread | undefined): ThreadLabels {
  const { t } = useTranslation(['messages', 'common']);
  const locale = useLocale();
  const { formatDate } = useFormatters();
  if (thread?.booking) {
    const resortName = getPlaceName(thread.booking.resort, locale);
    const bookingLabel = t('bookingOn', { date: formatDate(thread.booking.startDate, 'monthDay') });
    return thread.peer
      ? { title: thread.peer.displayName, subtitle: `${bookingLabel} · ${resortName}` }
      : { title: resortName, subtitle: bookingLabel };
  }
  if (thread?.peer) return { title: thread.peer.displayName, subtitle: `@${thread.peer.handle}` };
  return { title: t('common:menu.messages'), subtitle: '' };
}
