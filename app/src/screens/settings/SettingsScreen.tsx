import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { routes } from '../../config/routes';
import { useSignOutPrompt } from '../../features/accounts/useSignOutPrompt';
import { DataDownloadRow } from '../../features/privacy/DataDownloadRow';
import { AccountCard } from '../../features/settings/AccountCard';
import { DisplayCard } from '../../features/settings/DisplayCard';
import { EarlierDivesRow } from '../../features/settings/EarlierDivesRow';
import { NotificationsCard } from '../../features/settings/NotificationsCard';
import { usePreference } from '../../stores/preferenceStore';
import { useCurrentUser } from '../../stores/sessionStore';

function MemberSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const menuLabels = usePreference('menuOrder').map((feature) => t(`common:menu.${feature}`));
  return (
    <>
      <Card flush className="py-2">
        <ListRow
          icon="dock-bottom"
          title={t('menu.title')}
          subtitle={menuLabels.join(' · ')}
          onPress={() => router.push('/settings/menu')}
        />
        <EarlierDivesRow />
      </Card>
      <NotificationsCard />
      <Card flush title={t('privacy')} className="pb-2">
        <ListRow
          icon="account-cancel-outline"
          title={t('blockedMembers')}
          onPress={() => router.push(routes.blockedMembers)}
        />
        <DataDownloadRow />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deleteAccount')}
          onPress={() => router.push(routes.deleteAccount)}
        />
      </Card>
    </>
  );
}

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const user = useCurrentUser();
  const promptSignOut = useSignOutPrompt();
  return (
    <Screen title={t('common:menu.settings')}>
      <ScrollContent>
        {user ? (
          <AccountCard user={user} />
        ) : (
          <Card flush className="py-2">
            <ListRow
              icon="account-outline"
              title={t('common:actions.signIn')}
              subtitle={t('guestHint')}
              onPress={() => router.push(routes.signIn)}
            />
          </Card>
        )}
        <DisplayCard />
        {user && <MemberSettings />}
        <Card flush className="py-2">
          <ListRow
            icon="information-outline"
            title={t('credits.title')}
            onPress={() => router.push('/settings/credits')}
          />
          {user && (
            <ListRow
              icon="logout"
              title={t('accounts:signOut.action')}
              trailing={null}
              onPress={promptSignOut}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
