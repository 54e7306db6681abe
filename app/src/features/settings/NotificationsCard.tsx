import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@sumbi/core/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { updatePreferences, usePreference } from '../../stores/preferenceStore';

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const mutedCategories = usePreference('mutedNotifications');

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    updatePreferences({
      mutedNotifications: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <Card title={t('common:menu.notifications')}>
      <View>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            label={t(`notifications.${category}`)}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </View>
    </Card>
  );
}
