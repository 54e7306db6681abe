import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MemberOnly } from '../../components/MemberOnly';
import { Text } from '../../components/Text';
import { ChangePasswordForm } from '../../features/accounts/ChangePasswordForm';
import { useMailRequest } from '../../features/accounts/useMailRequest';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const passwordReset = useMailRequest('reset_password');
  return (
    <Screen title={t('password.title')}>
      <MemberOnly>
        {({ email, hasPassword }) => (
          <ScrollContent>
            <Card title={t(hasPassword ? 'password.change' : 'password.set')}>
              <Text>{t(hasPassword ? 'password.changeHint' : 'password.setHint')}</Text>
              {hasPassword && <ChangePasswordForm />}
              {email !== null && (
                <Button
                  variant={hasPassword ? 'text' : 'primary'}
                  label={t(hasPassword ? 'signIn.forgotPassword' : 'password.sendCode')}
                  loading={passwordReset.isPending}
                  onPress={() => passwordReset.mutate(email)}
                />
              )}
            </Card>
          </ScrollContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
