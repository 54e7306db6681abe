import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { accountRoutes } from './accountRoutes';
import { useMailRequest } from './useMailRequest';

export function EmailStatusCard({
  email,
  isConfirmed,
}: {
  email: string;
  isConfirmed: boolean;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const confirmation = useMailRequest('confirm_email');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="email-outline" size={52} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{email}</Text>
          <Badge
            tone={isConfirmed ? 'success' : 'warning'}
            label={t(isConfirmed ? 'email.confirmed' : 'email.unconfirmed')}
          />
        </View>
      </View>
      {!isConfirmed && (
        <>
          <Text>{t('email.unconfirmedHint')}</Text>
          <Button
            label={t('email.send')}
            loading={confirmation.isPending}
            onPress={() => confirmation.mutate(email)}
          />
          <Button
            variant="text"
            label={t('email.enterCode')}
            onPress={() => router.push(accountRoutes.mailCode('confirm_email', email))}
            className="-my-2"
          />
        </>
      )}
    </Card>
  );
}
