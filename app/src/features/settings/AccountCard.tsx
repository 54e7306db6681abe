import type { User } from '@sumbi/core/accounts/user';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Avatar } from '../../components/media/Avatar';
import { Notice } from '../../components/Notice';
import { routes } from '../../config/routes';
import { accountRoutes } from '../accounts/accountRoutes';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['accounts', 'settings', 'common']);
  const openEmailSettings = (): void => router.push(accountRoutes.email);
  return (
    <>
      {!user.emailConfirmed && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          message={t(user.email ? 'email.unconfirmedHint' : 'email.missing')}
          action={{
            label: t(user.email ? 'email.confirm' : 'email.add'),
            onPress: openEmailSettings,
          }}
        />
      )}
      <Card flush className="py-2">
        <ListRow
          leading={<Avatar member={user} size={40} />}
          title={t('settings:editProfile')}
          subtitle={`${user.displayName} · @${user.handle}`}
          onPress={() => router.push(routes.editProfile)}
        />
        <ListRow
          icon="email-outline"
          title={t('email.title')}
          subtitle={user.email ?? t('common:states.notSet')}
          onPress={openEmailSettings}
        />
        <ListRow
          icon="lock-outline"
          title={t(user.hasPassword ? 'password.change' : 'password.set')}
          onPress={() => router.push(accountRoutes.password)}
        />
      </Card>
    </>
  );
}
