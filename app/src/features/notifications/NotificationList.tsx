import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Notice } from '../../components/Notice';
import { useMarkAllRead, useNotifications } from './notificationQueries';
import { NotificationRow } from './NotificationRow';
import { useUnreadCounts } from './useUnreadCounts';

export function NotificationList(): ReactElement {
  const { t } = useTranslation('notifications');
  const notificationsQuery = useNotifications();
  const hasUnread = useUnreadCounts().notifications > 0;
  const { mutate: markAllRead } = useMarkAllRead();
  const newest = notificationsQuery.data?.[0];
  return (
    <PagedList
      query={notificationsQuery}
      header={
        hasUnread &&
        newest && (
          <Notice
            icon="bell-badge-outline"
            message={t('hasUnread')}
            action={{ label: t('markAllRead'), onPress: () => markAllRead(newest.createdAt) }}
          />
        )
      }
      getKey={(notification) => notification.id}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      emptyState={{ icon: 'bell-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
    />
  );
}
