import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { NotificationList } from '../../features/notifications/NotificationList';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  return (
    <Screen title={t('common:menu.notifications')}>
      <MemberOnly icon="bell-outline" hint={t('emptyHint')}>
        {() => <NotificationList />}
      </MemberOnly>
    </Screen>
  );
}
