import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MemberOnly } from '../../components/MemberOnly';
import { Notice } from '../../components/Notice';
import { accountRoutes } from '../../features/accounts/accountRoutes';
import { ChangeEmailForm } from '../../features/accounts/ChangeEmailForm';
import { EmailStatusCard } from '../../features/accounts/EmailStatusCard';

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Screen title={t('email.title')}>
      <MemberOnly>
        {({ email, emailConfirmed, hasPassword }) => (
          <ScrollContent>
            {email ? (
              <EmailStatusCard email={email} isConfirmed={emailConfirmed} />
            ) : (
              <Notice tone="warning" message={t('email.missing')} />
            )}
            {hasPassword ? (
              <ChangeEmailForm title={t(email ? 'email.change' : 'email.add')} />
            ) : (
              <Notice
                message={t('email.needsPassword')}
                action={{
                  label: t('password.set'),
                  onPress: () => router.push(accountRoutes.password),
                }}
              />
            )}
          </ScrollContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
