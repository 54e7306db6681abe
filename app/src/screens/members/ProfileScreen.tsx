import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { DESTINATION_ICONS } from '../../config/destinations';
import { routes } from '../../config/routes';
import { OwnProfile } from '../../features/members/OwnProfile';
import { TabScreen } from '../../features/shell/TabScreen';
import { useCurrentUser } from '../../stores/sessionStore';

function openSettings(): void {
  router.push(routes.settings);
}

function GuestProfile(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  return (
    <ScrollContent>
      <EmptyState
        icon="diving-scuba"
        title={t('guest.title')}
        hint={t('guest.hint')}
        action={{ label: t('common:actions.signIn'), onPress: () => router.push(routes.signIn) }}
      >
        <Button variant="text" label={t('guest.settings')} onPress={openSettings} />
      </EmptyState>
    </ScrollContent>
  );
}

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <TabScreen
      destination="profile"
      action={
        <IconButton
          variant="outlined"
          icon={DESTINATION_ICONS.settings}
          label={t('menu.settings')}
          onPress={openSettings}
        />
      }
    >
      {user ? <OwnProfile user={user} /> : <GuestProfile />}
    </TabScreen>
  );
}
